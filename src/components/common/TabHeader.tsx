import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/spacing';

import { AppText } from './AppText';

interface TabHeaderProps {
  title: string;
  action?: ReactNode;
}

export function TabHeader({ title, action }: TabHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <AppText role="heading" aria-level={1} variant="display" maxFontSizeMultiplier={1.3} style={styles.title}>
        {title}
      </AppText>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    minHeight: 56,
  },
});
