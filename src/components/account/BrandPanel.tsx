import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Illustration } from '@/components/common/Illustration';
import { useDesignTokens } from '@/context/AppearanceContext';
import { spacing } from '@/theme/spacing';

import { Brand } from './Brand';
import { CheckList } from './CheckList';

const HIGHLIGHTS = ['Points that only go up', 'Eight classroom tools', 'No ads and no student accounts'];

/** The left half of the signed-out screens in a wide window. */
export function BrandPanel(): ReactNode {
  const { colors } = useDesignTokens();

  return (
    <View style={[styles.panel, { backgroundColor: colors.primaryContainer }]}>
      <View style={styles.text}>
        <Brand />
        <CheckList items={HIGHLIGHTS} />
      </View>
      <Illustration name="welcome" width="100%" style={styles.picture} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, maxWidth: 720, overflow: 'hidden' },
  text: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg, padding: spacing.lg },
  // Crops the picture's wavy lower edge, so that its grass meets the edge of the window.
  picture: { marginBottom: '-5%' },
});
