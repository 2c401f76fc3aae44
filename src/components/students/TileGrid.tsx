import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { TILE_GAP } from '@/theme/tiles';

/** Wraps `StudentTile`s into the rows that `getTileLayout` calculated. */
export function TileGrid({ style, ...viewProps }: ViewProps): ReactNode {
  return <View {...viewProps} style={[styles.grid, style]} />;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP },
});
