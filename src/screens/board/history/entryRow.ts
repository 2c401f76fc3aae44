import { StyleSheet } from 'react-native';

import type { Classroom } from '@/domain/types';
import { spacing } from '@/theme/spacing';

import type { HistoryActions } from './useHistoryActions';

/** What every kind of History row receives. */
export interface EntryRowProps {
  classroom: Classroom;
  actions: HistoryActions;
  /** When and by whom. */
  caption: string;
  /** For a narrow row: buttons show only their icons. */
  compact: boolean;
}

export const rowStyles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.compact,
    minHeight: 64,
    paddingVertical: spacing.sm,
  },
});
