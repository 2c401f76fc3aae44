import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IllustrationName } from '@/constants/illustrations';
import { spacing } from '@/theme/spacing';

import { AppText } from './AppText';
import { Illustration } from './Illustration';

interface EmptyStateProps extends PropsWithChildren {
  illustration: IllustrationName;
  title: string;
  message: string;
  /** For a sheet, a card or a panel. */
  compact?: boolean;
}

/** An empty, offline, error or paywalled state, centred in the free space. `children` are its actions. */
export function EmptyState({ illustration, title, message, compact, children }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <Illustration name={illustration} width={compact ? 176 : 296} style={styles.illustration} />
      <AppText role="heading" aria-level={compact ? 2 : 1} variant={compact ? 'title' : 'headline'} align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center" style={styles.message}>
        {message}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  illustration: { maxWidth: '100%', marginBottom: spacing.sm },
  message: { maxWidth: 320 },
  actions: { gap: spacing.sm, marginTop: spacing.md },
});
