import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { spacing } from '@/theme/spacing';

interface TitledCardProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  action?: ReactNode;
}

export function TitledCard({ title, subtitle, action, children }: TitledCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText role="heading" aria-level={2} variant="label">
            {title}
          </AppText>
          {subtitle && (
            <AppText variant="caption" color="textSecondary">
              {subtitle}
            </AppText>
          )}
        </View>
        {action && <View style={styles.action}>{action}</View>}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.compact },
  header: { flexDirection: 'row', alignItems: 'flex-start' },
  titles: { flex: 1 },
  // The action's touch target extends into the card's padding.
  action: { margin: -spacing.compact, marginLeft: 0 },
});
