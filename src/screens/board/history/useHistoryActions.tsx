import { useState, type ReactNode } from 'react';

import { useAwardRevocation } from '@/components/award/useAwardRevocation';
import { getBehaviourName } from '@/domain/entityNames';
import { buildRedemptionRevocation } from '@/domain/spentAwards';
import type { AwardBatch, Classroom, HistoryEntry, Redemption } from '@/domain/types';
import { useEnqueueOperations } from '@/hooks/useEnqueueOperations';
import { createId } from '@/services/ids';
import { announceMessage } from '@/services/screenReader';

import { StudentPickerSheet } from './StudentPickerSheet';

export interface HistoryActions {
  revokeAwards: (batch: AwardBatch, studentIds: string[]) => void;
  /** Asks who should have the award. */
  startReassignment: (batch: AwardBatch, studentId: string) => void;
  revokeRedemption: (redemption: Redemption) => void;
}

/** Returns the corrections that History offers, and the modal that one of them has opened, for the caller to render. */
export function useHistoryActions(classroom: Classroom, entries: HistoryEntry[]): [HistoryActions, ReactNode] {
  const enqueueOperations = useEnqueueOperations();
  const { requestRevocation, confirmationDialog } = useAwardRevocation(classroom);
  const [reassignment, setReassignment] = useState<{ batch: AwardBatch; studentId: string }>();
  const classId = classroom.id;

  const actions: HistoryActions = {
    revokeAwards: ({ id, points, awardedAt }, studentIds) =>
      requestRevocation({
        operation: { type: 'revoke_awards', classId, batchId: id, studentIds, points, awardedAt },
        olderEntries: entries,
        onCommit: () => announceMessage('Award taken back'),
      }),
    startReassignment: (batch, studentId) => setReassignment({ batch, studentId }),
    revokeRedemption: (redemption) => {
      enqueueOperations(buildRedemptionRevocation(classroom, redemption));
      announceMessage('Reward undone');
    },
  };
  if (!reassignment) return [actions, confirmationDialog];
  const { batch, studentId } = reassignment;

  function reassignAward(newStudentId: string): void {
    const award = { classId, batchId: batch.id, studentId, points: batch.points };
    requestRevocation({
      operation: { type: 'reassign_award', ...award, newBatchId: createId(), newStudentId },
      olderEntries: entries,
      onCommit: () => {
        setReassignment(undefined);
        announceMessage('Award moved');
      },
    });
  }

  return [
    actions,
    <StudentPickerSheet
      key="reassignment"
      classroom={classroom}
      title="Wrong student"
      subtitle={`Who should have +${batch.points} ${getBehaviourName(classroom, batch.behaviourId)}?`}
      excludedStudentId={studentId}
      onPick={reassignAward}
      onClose={() => setReassignment(undefined)}
    >
      {confirmationDialog}
    </StudentPickerSheet>,
  ];
}
