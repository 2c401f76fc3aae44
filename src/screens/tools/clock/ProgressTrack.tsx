import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDesignTokens } from '@/context/AppearanceContext';
import { radius } from '@/theme/radius';

import { useHighlightColor } from '../common/useHighlightColor';
import { ProgressMarker } from './ProgressMarker';

interface ProgressTrackProps {
  width: number;
  markerSize: number;
  fraction: number;
  avatarId: string;
}

export function ProgressTrack({ width, markerSize, fraction, avatarId }: ProgressTrackProps): ReactNode {
  const { colors } = useDesignTokens();
  const highlightColor = useHighlightColor();

  return (
    <View style={[styles.container, { width, height: markerSize * 1.15 }]}>
      <View style={[styles.track, { width, height: markerSize * 0.32, backgroundColor: colors.inverseSurfaceRaised }]}>
        <View style={[styles.fill, { width: width * fraction, backgroundColor: highlightColor }]} />
      </View>
      <ProgressMarker avatarId={avatarId} size={markerSize} offset={{ x: (fraction - 0.5) * width, y: 0 }} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  track: { borderRadius: radius.pill, overflow: 'hidden' },
  fill: { height: '100%' },
});
