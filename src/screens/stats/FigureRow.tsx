import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { useDesignTokens } from '@/context/AppearanceContext';
import { spacing } from '@/theme/spacing';

interface FigureRowProps {
  title: string;
  caption?: string;
  figure: string;
}

/** An item of a `role="list"` view. */
export function FigureRow({ title, caption, figure }: FigureRowProps): ReactNode {
  const { colors } = useDesignTokens();

  return (
    <View accessible role="listitem" style={[styles.row, { borderColor: colors.border }]}>
      <AppText style={styles.title}>{title}</AppText>
      {caption && (
        <AppText variant="caption" color="textSecondary">
          {caption}
        </AppText>
      )}
      <AppText align="right" style={styles.figure}>
        {figure}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm, borderTopWidth: 1 },
  title: { flex: 1 },
  figure: { minWidth: spacing.xl },
});
