import { useDeferredValue, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { useDesignTokens } from '@/context/AppearanceContext';
import { formatRelativeDate } from '@/domain/dates';
import { getEntryId, getLatestEntries, groupEntriesByDay } from '@/domain/history';
import type { Classroom } from '@/domain/types';
import { useTeacher } from '@/hooks/useTeacher';
import { useToday } from '@/hooks/useToday';
import { spacing } from '@/theme/spacing';

import { HistoryRow } from './HistoryRow';
import { useHistoryActions } from './useHistoryActions';

const ENTRY_COUNT = 12;

function ActivityList({ classroom }: { classroom: Classroom }): ReactNode {
  const { colors } = useDesignTokens();
  const { timeZone } = useTeacher();
  const today = useToday().localDate;
  const entries = getLatestEntries(classroom, ENTRY_COUNT);
  const [actions, actionModal] = useHistoryActions(classroom, entries);

  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.list}>
      {entries.length === 0 && (
        <EmptyState
          compact
          illustration="emptyHistory"
          title="No awards yet"
          message="Tap a student to give the first."
        />
      )}
      {groupEntriesByDay(entries, timeZone).map((day) => (
        <View key={day.localDate}>
          {day.localDate !== today && (
            <AppText bold variant="caption" color="textSecondary" style={styles.date}>
              {formatRelativeDate(day.localDate, today)}
            </AppText>
          )}
          {day.entries.map((entry) => (
            <View key={getEntryId(entry)} style={[styles.row, { borderColor: colors.border }]}>
              <HistoryRow compact classroom={classroom} entry={entry} actions={actions} />
            </View>
          ))}
        </View>
      ))}
      {actionModal}
    </ScrollView>
  );
}

/** The wide board's list of the latest awards and redemptions. */
export function ActivityPanel({
  classroom,
  onOpenHistory,
}: {
  classroom: Classroom;
  onOpenHistory: () => void;
}): ReactNode {
  // The tiles show an award first.
  const deferredClassroom = useDeferredValue(classroom);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" aria-level={2} variant="label" style={styles.title}>
          Recent activity
        </AppText>
        <Button variant="link" label="History" onPress={onOpenHistory} />
      </View>
      <ActivityList classroom={deferredClassroom} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, padding: 0, overflow: 'hidden' },
  header: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  title: { flex: 1 },
  list: { flexGrow: 1, paddingLeft: spacing.md, paddingRight: spacing.sm },
  date: { paddingVertical: spacing.sm },
  row: { borderTopWidth: 1 },
});
