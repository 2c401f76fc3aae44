import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { useDesignTokens } from '@/context/AppearanceContext';
import type { AccentName } from '@/theme/accents';

import { Icon } from './Icon';

interface IconTileProps {
  name: IconName;
  /** Without one, the tile is grey. */
  accent?: AccentName;
  size?: number;
}

export function IconTile({ name, accent, size = 40 }: IconTileProps): ReactNode {
  const { colors, accents } = useDesignTokens();
  const backgroundColor = accent ? accents[accent].tint : colors.surfaceMuted;

  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius: size * 0.33, backgroundColor }]}>
      <Icon name={name} size={Math.round(size * 0.55)} accent={accent} color="textSecondary" />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
