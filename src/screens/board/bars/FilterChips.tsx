import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '@/components/common/Chip';
import { NOT_YET_AWARDED_FILTER_ID, type BoardFilter } from '@/domain/boardFilter';
import { getNotYetAwardedStudents } from '@/domain/students';
import type { Classroom } from '@/domain/types';
import { useToday } from '@/hooks/useToday';
import { spacing } from '@/theme/spacing';

import type { BoardLayout } from '../useBoardLayout';

interface FilterChipsProps {
  classroom: Classroom;
  layout: BoardLayout;
  filter: BoardFilter;
  offersNotYetAwarded: boolean;
  onChange: (filterId: string | undefined) => void;
}

export function FilterChips({ classroom, layout, filter, offersNotYetAwarded, onChange }: FilterChipsProps): ReactNode {
  const today = useToday();

  return (
    // A mouse needs the scroll bar to reach the last groups.
    <ScrollView horizontal showsHorizontalScrollIndicator={layout.isWide} style={styles.scrollView}>
      <View
        role="radiogroup"
        aria-label="Students to show"
        style={[styles.row, { paddingHorizontal: layout.pagePadding }, layout.isWide && styles.wideRow]}
      >
        <Chip dense={layout.isWide} label="All" selected={filter.type === 'all'} onPress={() => onChange(undefined)} />
        {offersNotYetAwarded && (
          <Chip
            dense={layout.isWide}
            label="Not yet today"
            count={getNotYetAwardedStudents(classroom, today).length}
            selected={filter.type === 'notYetAwarded'}
            onPress={() => onChange(NOT_YET_AWARDED_FILTER_ID)}
          />
        )}
        {classroom.groups.map(({ id, name, colour }) => (
          <Chip
            dense={layout.isWide}
            key={id}
            label={name}
            accent={colour}
            selected={filter.id === id}
            onPress={() => onChange(id)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  row: { flexDirection: 'row', gap: spacing.sm },
  wideRow: { gap: spacing.inner, paddingBottom: spacing.sm },
});
