import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/spacing';

import { AppText } from './AppText';

interface SectionProps extends PropsWithChildren {
  title: string;
  /** A caption opposite the title. */
  detail?: string;
  /** A control opposite the title. */
  action?: ReactNode;
}

export function Section({ title, detail, action, children }: SectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <AppText bold role="heading" aria-level={2}>
          {title}
        </AppText>
        {detail && (
          <AppText variant="caption" color="textSecondary">
            {detail}
          </AppText>
        )}
        {action}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
