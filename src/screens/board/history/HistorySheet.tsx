import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FlatList } from 'react-native-actions-sheet';

import { Avatar } from '@/components/common/Avatar';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Sheet } from '@/components/common/Sheet';
import { useDesignTokens } from '@/context/AppearanceContext';
import { getEntryId, groupEntriesByDay } from '@/domain/history';
import type { Classroom } from '@/domain/types';
import { useTeacher } from '@/hooks/useTeacher';
import { spacing } from '@/theme/spacing';

import { HistoryFooter } from './HistoryFooter';
import { HistoryListItem } from './HistoryListItem';
import { HistoryRow } from './HistoryRow';
import { StudentPickerSheet } from './StudentPickerSheet';
import { useHistory } from './useHistory';
import { useHistoryActions } from './useHistoryActions';

export function HistorySheet({ classroom, onClose }: { classroom: Classroom; onClose: () => void }): ReactNode {
  const { timeZone } = useTeacher();
  const { textScale } = useDesignTokens();
  const [filterStudentId, setFilterStudentId] = useState<string>();
  const [isPickingFilter, setIsPickingFilter] = useState(false);
  const { entries, olderEntriesStatus, loadOlderEntries } = useHistory(classroom, filterStudentId);
  const [actions, actionModal] = useHistoryActions(classroom, entries);

  const filterStudent = classroom.students.find(({ id }) => id === filterStudentId);
  const isEmpty = entries.length === 0 && olderEntriesStatus === 'none';
  const items = groupEntriesByDay(entries, timeZone).flatMap(({ localDate, entries: dayEntries }) =>
    dayEntries.map((entry, index) => ({
      entry,
      position: { localDate, isFirstOfDay: index === 0, isLastOfDay: index === dayEntries.length - 1 },
    })),
  );

  function applyFilter(studentId: string): void {
    setFilterStudentId(studentId);
    setIsPickingFilter(false);
  }

  return (
    <Sheet
      title="History"
      subtitle={isEmpty ? undefined : 'Wrong student? Tap the award to move it.'}
      scrollable={false}
      onClose={onClose}
    >
      {(filterStudent || !isEmpty) && (
        <View style={styles.filters}>
          <Button
            small
            variant={filterStudent ? 'tonal' : 'outline'}
            icon={filterStudent ? undefined : 'funnel-outline'}
            label={filterStudent?.nickname ?? 'Filter by student'}
            onPress={() => setIsPickingFilter(true)}
            style={styles.filterButton}
          >
            {filterStudent && <Avatar avatarId={filterStudent.avatarId} size={28} />}
          </Button>
          {filterStudent && (
            <Button variant="link" label="Show everyone" onPress={() => setFilterStudentId(undefined)} />
          )}
        </View>
      )}
      {isEmpty ? (
        <EmptyState
          compact
          illustration="emptyHistory"
          title={filterStudent ? `Nothing for ${filterStudent.nickname} yet` : 'No awards yet'}
          message="Every award and reward appears here, ready to take back if it was a mistake."
        />
      ) : (
        <FlatList
          key={filterStudentId}
          data={items}
          keyExtractor={({ entry }) => getEntryId(entry)}
          // The sheet slides in from its top edge, and the lower rows mount before they come into view.
          initialNumToRender={4}
          maxToRenderPerBatch={4}
          windowSize={7}
          onEndReached={() => olderEntriesStatus === 'available' && loadOlderEntries()}
          contentContainerStyle={styles.list}
          ListFooterComponent={<HistoryFooter status={olderEntriesStatus} onLoad={loadOlderEntries} />}
          renderItem={({ item }) => (
            <HistoryListItem {...item.position}>
              <HistoryRow
                classroom={classroom}
                entry={item.entry}
                actions={actions}
                compact={textScale > 1.2}
                filterStudentId={filterStudentId}
              />
            </HistoryListItem>
          )}
        />
      )}
      {isPickingFilter && (
        <StudentPickerSheet
          classroom={classroom}
          title="Filter by student"
          onPick={applyFilter}
          onClose={() => setIsPickingFilter(false)}
        />
      )}
      {actionModal}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  filters: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.xs,
  },
  filterButton: { maxWidth: '100%' },
  list: { paddingHorizontal: spacing.md },
});
