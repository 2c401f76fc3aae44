import { useState, type ReactNode } from 'react';

import { findSpentAwards, type SpentAward } from '@/domain/spentAwards';
import type { AwardBatch, Classroom, HistoryEntry, OperationInput, OperationOfType, Redemption } from '@/domain/types';
import { useEnqueueOperations } from '@/hooks/useEnqueueOperations';
import { usePlaySound } from '@/hooks/usePlaySound';
import { createId } from '@/services/ids';
import { announceMessage } from '@/services/screenReader';

import { SpentPointsDialog } from './SpentPointsDialog';
import { StudentPickerSheet } from './StudentPickerSheet';

type Revocation = OperationOfType<'revoke_awards' | 'reassign_award'>;

export interface HistoryActions {
  revokeAwards: (batch: AwardBatch, studentIds: string[]) => void;
  /** Asks who should have the award. */
  startReassignment: (batch: AwardBatch, studentId: string) => void;
  revokeRedemption: (redemption: Redemption) => void;
}

/** Returns the corrections that History offers, and the modal that one of them has opened, for the caller to render. */
export function useHistoryActions(classroom: Classroom, entries: HistoryEntry[]): [HistoryActions, ReactNode] {
  const enqueueOperations = useEnqueueOperations();
  const playSound = usePlaySound();
  const [reassignment, setReassignment] = useState<{ batch: AwardBatch; studentId: string }>();
  const [confirmation, setConfirmation] = useState<{ operation: Revocation; spentAwards: SpentAward[] }>();
  const classId = classroom.id;

  function buildRedemptionRevocation({ id, studentId, cost }: Redemption): OperationInput {
    return { type: 'revoke_redemption', classId, redemptionId: id, studentId, cost };
  }

  function commitRevocation(operation: Revocation, redemptions: Redemption[]): void {
    enqueueOperations(...redemptions.map(buildRedemptionRevocation), operation);
    setConfirmation(undefined);
    setReassignment(undefined);
    const isReassignment = operation.type === 'reassign_award';
    playSound(isReassignment ? 'pointsGiven' : 'pointsTakenBack');
    announceMessage(isReassignment ? 'Award moved' : 'Award taken back');
  }

  /** Asks first if any of `studentIds` has spent the points. */
  function requestRevocation(operation: Revocation, studentIds: string[]): void {
    const spentAwards = findSpentAwards(classroom, { studentIds, points: operation.points }, entries);
    if (spentAwards.length > 0) setConfirmation({ operation, spentAwards });
    else commitRevocation(operation, []);
  }

  function reassignAward(newStudentId: string): void {
    if (!reassignment) return;
    const { batch, studentId } = reassignment;
    const award = { classId, batchId: batch.id, studentId, points: batch.points };
    requestRevocation({ type: 'reassign_award', ...award, newBatchId: createId(), newStudentId }, [studentId]);
  }

  const actions: HistoryActions = {
    revokeAwards: ({ id, points }, studentIds) =>
      requestRevocation({ type: 'revoke_awards', classId, batchId: id, studentIds, points }, studentIds),
    startReassignment: (batch, studentId) => setReassignment({ batch, studentId }),
    revokeRedemption: (redemption) => {
      enqueueOperations(buildRedemptionRevocation(redemption));
      announceMessage('Reward undone');
    },
  };

  const dialog = confirmation && (
    <SpentPointsDialog
      rewards={classroom.rewards}
      spentAwards={confirmation.spentAwards}
      actionLabel={confirmation.operation.type === 'reassign_award' ? 'Move' : 'Take back'}
      onConfirm={(redemptions) => commitRevocation(confirmation.operation, redemptions)}
      onCancel={() => setConfirmation(undefined)}
    />
  );
  if (!reassignment) return [actions, dialog];

  const behaviour = classroom.behaviours.find(({ id }) => id === reassignment.batch.behaviourId);
  return [
    actions,
    <StudentPickerSheet
      key="reassignment"
      classroom={classroom}
      title="Wrong student"
      subtitle={`Who should have +${reassignment.batch.points} ${behaviour?.name ?? 'points'}?`}
      excludedStudentId={reassignment.studentId}
      onPick={reassignAward}
      onClose={() => setReassignment(undefined)}
    >
      {dialog}
    </StudentPickerSheet>,
  ];
}
