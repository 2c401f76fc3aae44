import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { AppText } from '@/components/common/AppText';
import type { Size } from '@/domain/geometry';
import { fitParagraph } from '@/domain/paragraphFit';
import { getPolarPoint } from '@/domain/tools/polarGeometry';

// Lengths are multiples of the wheel's radius. A label that is too long ends in an ellipsis: the result shows it whole.

interface LabelProps {
  text: string;
  color: string;
  /** The direction of the segment's centre. */
  angle: number;
  segmentAngle: number;
  radius: number;
  rotation: SharedValue<number>;
}

function getSegmentWidth(segmentAngle: number, distance: number): number {
  return 2 * getPolarPoint(segmentAngle / 2, distance).x;
}

function LabelText({
  text,
  color,
  radius,
  box,
  align,
}: LabelProps & { box: Size; align: 'center' | 'right' }): ReactNode {
  const max = Math.min(radius * 0.11, box.height * 0.85);
  const fontSize = fitParagraph(text, box, { min: Math.min(radius * 0.065, max), max });
  const numberOfLines = Math.max(Math.floor(box.height / (fontSize * 1.2)), 1);

  return (
    <AppText bold align={align} fontSize={fontSize} numberOfLines={numberOfLines} style={{ color, width: box.width }}>
      {text}
    </AppText>
  );
}

/** Turns against the wheel, so that it stays upright. */
export function UprightLabel(props: LabelProps): ReactNode {
  const { angle, segmentAngle, radius, rotation } = props;
  const distance = radius * 0.59;
  const { x, y } = getPolarPoint(angle, distance);
  const width = Math.min(getSegmentWidth(segmentAngle, distance) * 0.94, radius * 0.58);
  const style = useAnimatedStyle(() => ({
    transform: [{ translateX: x }, { translateY: y }, { rotate: `${-rotation.get()}deg` }],
  }));

  return (
    <Animated.View style={[styles.label, style]}>
      <LabelText {...props} align="center" box={{ width, height: width * 0.66 }} />
    </Animated.View>
  );
}

/** Runs along the radius and ends at the rim, where the segment is widest. */
export function RadialLabel(props: LabelProps): ReactNode {
  const { angle, segmentAngle, radius } = props;
  const width = radius * (segmentAngle < 12 ? 0.48 : 0.58);
  const box = { width, height: getSegmentWidth(segmentAngle, radius * 0.56) };

  return (
    <View
      style={[styles.label, { transform: [{ rotate: `${angle - 90}deg` }, { translateX: radius * 0.85 - width / 2 }] }]}
    >
      <LabelText {...props} align="right" box={box} />
    </View>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute' },
});
