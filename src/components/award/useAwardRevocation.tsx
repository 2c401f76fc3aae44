import { useState, type ReactNode } from 'react';

import { buildRedemptionRevocation, findSpentAwards, type SpentAward } from '@/domain/spentAwards';
import type { Classroom, HistoryEntry, OperationOfType, Redemption } from '@/domain/types';
import { useEnqueueOperations } from '@/hooks/useEnqueueOperations';
import { usePlaySound } from '@/hooks/usePlaySound';

import { SpentPointsDialog } from './SpentPointsDialog';

interface RevocationRequest {
  operation: OperationOfType<'revoke_awards' | 'reassign_award'>;
  /** Entries older than the snapshot, which may hold the redemptions that spent the points. */
  olderEntries?: HistoryEntry[];
  /** Called once the operation is queued, and never if the teacher cancels. */
  onCommit: () => void;
}

interface AwardRevocation {
  /** Queues the operation, after a confirmation if a student has spent the points. */
  requestRevocation: (request: RevocationRequest) => void;
  /** For the caller to render. */
  confirmationDialog: ReactNode;
}

export function useAwardRevocation(classroom: Classroom): AwardRevocation {
  const enqueueOperations = useEnqueueOperations();
  const playSound = usePlaySound();
  const [confirmation, setConfirmation] = useState<{ request: RevocationRequest; spentAwards: SpentAward[] }>();

  function commitRevocation({ operation, onCommit }: RevocationRequest, redemptions: Redemption[]): void {
    enqueueOperations(...redemptions.map((redemption) => buildRedemptionRevocation(classroom, redemption)), operation);
    setConfirmation(undefined);
    playSound(operation.type === 'reassign_award' ? 'pointsGiven' : 'pointsTakenBack');
    onCommit();
  }

  function requestRevocation(request: RevocationRequest): void {
    const { operation, olderEntries = [] } = request;
    const studentIds = operation.type === 'reassign_award' ? [operation.studentId] : operation.studentIds;
    const spentAwards = findSpentAwards(classroom, { studentIds, points: operation.points }, olderEntries);
    if (spentAwards.length > 0) setConfirmation({ request, spentAwards });
    else commitRevocation(request, []);
  }

  return {
    requestRevocation,
    confirmationDialog: confirmation && (
      <SpentPointsDialog
        classroom={classroom}
        spentAwards={confirmation.spentAwards}
        actionLabel={confirmation.request.operation.type === 'reassign_award' ? 'Move' : 'Take back'}
        onConfirm={(redemptions) => commitRevocation(confirmation.request, redemptions)}
        onCancel={() => setConfirmation(undefined)}
      />
    ),
  };
}
