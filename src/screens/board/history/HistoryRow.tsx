import type { ReactNode } from 'react';

import type { HistoryEntry } from '@/domain/types';

import { AwardRow } from './AwardRow';
import { BatchRow } from './BatchRow';
import type { EntryRowProps } from './entryRow';
import { RedemptionRow } from './RedemptionRow';
import { useEntryCaption } from './useEntryCaption';

interface HistoryRowProps extends Omit<EntryRowProps, 'caption'> {
  entry: HistoryEntry;
  /** Reduces a batch to this student's award. */
  filterStudentId?: string;
}

export function HistoryRow({ entry, filterStudentId, ...rowProps }: HistoryRowProps): ReactNode {
  const caption = useEntryCaption(rowProps.classroom, entry);
  if (entry.type === 'redemption') {
    return <RedemptionRow {...rowProps} caption={caption} redemption={entry.redemption} />;
  }

  const { batch } = entry;
  const studentId = batch.studentIds.length === 1 ? batch.studentIds[0] : filterStudentId;
  if (studentId) return <AwardRow {...rowProps} caption={caption} batch={batch} studentId={studentId} />;
  return <BatchRow {...rowProps} caption={caption} batch={batch} />;
}
