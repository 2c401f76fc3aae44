import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Illustration } from '@/components/common/Illustration';
import { ILLUSTRATIONS } from '@/constants/illustrations';
import { useDesignTokens } from '@/context/AppearanceContext';

/** The scenery along the bottom edge, repeated to cover `width`. */
export function Treeline({ width, height }: { width: number; height: number }): ReactNode {
  const { isDark, reducedStimulation } = useDesignTokens();
  const imageWidth = Math.ceil(height * ILLUSTRATIONS.treeline.aspectRatio);

  return (
    <View style={[styles.treeline, (isDark || reducedStimulation) && styles.muted]}>
      {range(Math.ceil(width / imageWidth)).map((index) => (
        // Every second copy is mirrored, so that the hills meet.
        <Illustration key={index} name="treeline" width={imageWidth} style={index % 2 === 1 && styles.mirrored} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  treeline: { position: 'absolute', left: 0, bottom: 0, flexDirection: 'row' },
  muted: { opacity: 0.55 },
  mirrored: { transform: [{ scaleX: -1 }] },
});
