import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { Illustration } from '@/components/common/Illustration';
import { Touchable } from '@/components/common/Touchable';
import { useDesignTokens } from '@/context/AppearanceContext';
import { getSegmentAngle } from '@/domain/tools/wheel';
import { radius } from '@/theme/radius';

import type { WheelSpin } from './useWheelSpin';
import { WheelFace } from './WheelFace';

/** The height with the pointer, as a multiple of the diameter. */
export const WHEEL_HEIGHT_RATIO = 1.04;

const POINTER_PATH = 'M8 3h26q6 0 4 6L25 39q-4 7-8 0L4 9q-2-6 4-6z';
const MAX_POINTER_DEFLECTION = 22;
/** The part of a segment, after its boundary, over which the pointer swings back. */
const POINTER_RECOVERY_FRACTION = 0.2;

interface WheelProps {
  diameter: number;
  items: string[];
  spin: WheelSpin;
}

export function Wheel({ diameter, items, spin }: WheelProps): ReactNode {
  const { colors } = useDesignTokens();
  const { rotation, winnerIndex, startSpin } = spin;
  const segmentAngle = getSegmentAngle(items.length);
  const square = { width: diameter, height: diameter };
  const hubSize = diameter * 0.2;
  const pointerWidth = diameter * 0.105;

  const faceStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${rotation.get()}deg` }] }));
  const pointerStyle = useAnimatedStyle(() => {
    const fractionPastBoundary = (rotation.get() / segmentAngle + 0.5) % 1;
    const deflection = Math.max(1 - fractionPastBoundary / POINTER_RECOVERY_FRACTION, 0) * MAX_POINTER_DEFLECTION;
    return { transform: [{ rotate: `${-deflection}deg` }] };
  });

  return (
    <Touchable
      aria-label={`Spin the wheel: ${items.join(', ')}`}
      onPress={startSpin}
      style={[styles.wheel, square, { marginTop: diameter * (WHEEL_HEIGHT_RATIO - 1) }]}
    >
      <Animated.View aria-hidden testID="wheel-face" style={[styles.layer, square, faceStyle]}>
        <WheelFace diameter={diameter} items={items} rotation={rotation} winnerIndex={winnerIndex} />
      </Animated.View>
      <View
        style={[
          styles.wheel,
          styles.hub,
          { width: hubSize, height: hubSize, backgroundColor: colors.inverseSurface, borderColor: colors.surface },
        ]}
      >
        <Illustration name="point" width={hubSize * 0.55} />
      </View>
      <Animated.View style={[styles.layer, styles.pointer, { top: diameter * (1 - WHEEL_HEIGHT_RATIO) }, pointerStyle]}>
        <Svg width={pointerWidth} height={(pointerWidth * 46) / 42} viewBox="0 0 42 46">
          <Path
            d={POINTER_PATH}
            fill={colors.onInverseSurface}
            stroke={colors.inverseSurface}
            strokeWidth={4}
            strokeLinejoin="round"
          />
        </Svg>
      </Animated.View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  wheel: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  layer: { position: 'absolute' },
  hub: { borderWidth: 4 },
  pointer: { transformOrigin: '50% 20%' },
});
