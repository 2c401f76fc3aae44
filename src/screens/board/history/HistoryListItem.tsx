import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { useDesignTokens } from '@/context/AppearanceContext';
import { formatLongDate, formatRelativeDate } from '@/domain/dates';
import { useToday } from '@/hooks/useToday';
import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';

interface HistoryListItemProps extends PropsWithChildren {
  localDate: string;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
}

function DayHeading({ localDate }: { localDate: string }): ReactNode {
  const title = formatRelativeDate(localDate, useToday().localDate);
  const longDate = formatLongDate(localDate);

  return (
    <View style={styles.heading}>
      <AppText bold role="heading" aria-level={2}>
        {title}
      </AppText>
      {!title.startsWith(longDate) && (
        <AppText variant="caption" color="textSecondary">
          {longDate}
        </AppText>
      )}
    </View>
  );
}

/** Draws one row's part of its day's card, since a virtualised list cannot wrap several rows in one view. */
export function HistoryListItem({ localDate, isFirstOfDay, isLastOfDay, children }: HistoryListItemProps): ReactNode {
  const { colors, borderWidth } = useDesignTokens();

  return (
    <View>
      {isFirstOfDay && <DayHeading localDate={localDate} />}
      <View
        style={[
          styles.segment,
          { backgroundColor: colors.surface, borderColor: colors.border },
          { borderLeftWidth: borderWidth, borderRightWidth: borderWidth },
          isFirstOfDay && [styles.first, { borderTopWidth: borderWidth }],
          isLastOfDay && [styles.last, { borderBottomWidth: borderWidth }],
        ]}
      >
        {!isFirstOfDay && <View style={[styles.divider, { backgroundColor: colors.border }]} />}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    paddingTop: spacing.compact,
    paddingBottom: spacing.sm,
  },
  segment: { paddingHorizontal: spacing.compact },
  first: { borderTopLeftRadius: radius.lg, borderTopRightRadius: radius.lg },
  last: { marginBottom: spacing.xs, borderBottomLeftRadius: radius.lg, borderBottomRightRadius: radius.lg },
  divider: { height: 1, marginLeft: 52, marginRight: -spacing.compact },
});
