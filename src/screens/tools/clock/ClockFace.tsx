import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import type { Size } from '@/domain/geometry';
import { DIGIT_WIDTH } from '@/domain/textFit';
import { SILHOUETTE_FOREST } from '@/theme/sceneColors';

import { Forest } from '../common/Forest';
import { ProgressRing } from './ProgressRing';
import { ProgressTrack } from './ProgressTrack';

/** A stage wider than this shows a straight track, which leaves more room for the digits than a ring. */
const MAX_RING_ASPECT_RATIO = 1.55;
/** As a multiple of the font size. */
const SEPARATOR_WIDTH = 0.3;

interface ClockFaceProps extends PropsWithChildren {
  size: Size;
  time: string;
  caption: string;
  /** Makes the caption a headline. */
  emphasizesCaption?: boolean;
  /** From 0 to 1. */
  fraction: number;
  /** The creature that rides the end of the progress. */
  avatarId: string;
}

/** The stage of the timer and the stopwatch. `children` are effects, centred over it. */
export function ClockFace({
  size,
  time,
  caption,
  emphasizesCaption,
  fraction,
  avatarId,
  children,
}: ClockFaceProps): ReactNode {
  const { width, height } = size;
  const hasRing = width / height <= MAX_RING_ASPECT_RATIO;
  const diameter = Math.min(width * 0.94, height * 0.9);
  const timeWidth = [...time].reduce(
    (sum, character) => sum + (/\d/.test(character) ? DIGIT_WIDTH : SEPARATOR_WIDTH),
    0,
  );
  const fontSize = hasRing ? (diameter * 0.6) / timeWidth : Math.min((width * 0.8) / timeWidth, height * 0.48);
  const captionFontSize = Math.max(fontSize * (emphasizesCaption ? 0.36 : 0.17), 14);

  const readout = (
    <View style={styles.readout}>
      <AppText role="timer" color="onInverseSurface" fontSize={fontSize} numberOfLines={1}>
        {time}
      </AppText>
      <AppText
        bold={emphasizesCaption}
        color={emphasizesCaption ? 'onInverseSurface' : 'onInverseSurfaceSecondary'}
        fontSize={captionFontSize}
        style={{ marginTop: -fontSize * 0.12 }}
      >
        {caption}
      </AppText>
    </View>
  );

  return (
    <View style={[styles.face, { paddingBottom: height * 0.08 }]}>
      <Forest width={width} height={height * 0.24} groundHeight={height * 0.03} colors={SILHOUETTE_FOREST} />
      {hasRing ? (
        <ProgressRing diameter={diameter} fraction={fraction} avatarId={avatarId}>
          {readout}
        </ProgressRing>
      ) : (
        <>
          {readout}
          <ProgressTrack width={width * 0.76} markerSize={height * 0.16} fraction={fraction} avatarId={avatarId} />
        </>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  face: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  readout: { alignItems: 'center' },
});
