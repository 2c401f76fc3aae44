import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Size } from '@/domain/geometry';
import { spacing } from '@/theme/spacing';

/** Fits the smallest phone. It applies until the first layout. */
const INITIAL_SIZE: Size = { width: 328, height: 300 };

interface StageProps {
  renderContent: (size: Size) => ReactNode;
  /** Drawn over the content, from the bottom edge. */
  overlay?: ReactNode;
}

/** The part of a tool that the students watch. It takes the free space, and its content is drawn to that size. */
export function Stage({ renderContent, overlay }: StageProps): ReactNode {
  const [size, setSize] = useState(INITIAL_SIZE);

  return (
    <View
      style={styles.stage}
      // A browser reports a width of 0 while another screen covers this one.
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && setSize({ width: layout.width, height: layout.height })
      }
    >
      <View style={styles.layer}>{renderContent(size)}</View>
      <View style={[styles.layer, styles.overlay]}>{overlay}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
  layer: { position: 'absolute', inset: 0, overflow: 'hidden' },
  overlay: { justifyContent: 'flex-end', paddingBottom: spacing.sm, pointerEvents: 'box-none' },
});
