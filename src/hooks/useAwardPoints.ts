import { useNavigation } from '@react-navigation/native';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useState, type ReactNode } from 'react';

import { useAwardRevocation } from '@/components/award/useAwardRevocation';
import { useShowToast } from '@/context/ToastContext';
import { formatAward, getUnrevokedStudentIds, type AwardRecipients } from '@/domain/awards';
import type { Behaviour, Classroom } from '@/domain/types';
import { createId } from '@/services/ids';
import { announceMessage } from '@/services/screenReader';

import { useEnqueueOperations } from './useEnqueueOperations';
import { useHasAccess } from './useHasAccess';
import { usePlaySound } from './usePlaySound';

/** An award batch given through `useAwardPoints`. `behaviour` is a copy from the moment of awarding. */
export interface GivenAward {
  batchId: string;
  behaviour: Behaviour;
  recipients: AwardRecipients;
  awardedAt: string;
}

export interface AwardControls {
  /** The awards given since mount that have not been revoked, oldest first. */
  givenAwards: GivenAward[];
  /** The award that `UndoSnackbar` offers to revoke. */
  undoableAward: GivenAward | undefined;
  /** Returns whether the teacher may award, and opens the paywall if not. */
  requireAccess: () => boolean;
  /** Returns undefined if the paywall opened instead. */
  awardPoints: (behaviour: Behaviour, recipients: AwardRecipients) => GivenAward | undefined;
  /** Revokes the whole batch of the last of `givenAwards`. */
  undoLastAward: () => void;
  /** Opens when `undoLastAward` finds the points spent. `UndoSnackbar` renders it. */
  confirmationDialog: ReactNode;
  dismissUndo: () => void;
}

function removeRevokedAwards(awards: GivenAward[], classroom: Classroom): GivenAward[] {
  const revokedBatchIds = new Set(
    classroom.recentBatches
      .filter((batch) => batch.revokedStudentIds.length === batch.studentIds.length)
      .map((batch) => batch.id),
  );
  return awards.filter((award) => !revokedBatchIds.has(award.batchId));
}

/** Gives awards in `classroom` with their sound, haptic tick and screen reader announcement, and undoes them. */
export function useAwardPoints(classroom: Classroom): AwardControls {
  const navigation = useNavigation();
  const enqueueOperations = useEnqueueOperations();
  const hasAccess = useHasAccess();
  const playSound = usePlaySound();
  const showToast = useShowToast();
  const { requestRevocation, confirmationDialog } = useAwardRevocation(classroom);
  const [givenAwards, setGivenAwards] = useState<GivenAward[]>([]);
  const [undoableBatchId, setUndoableBatchId] = useState<string>();

  // History or another device may have revoked an award.
  const unrevokedAwards = removeRevokedAwards(givenAwards, classroom);
  if (unrevokedAwards.length < givenAwards.length) setGivenAwards(unrevokedAwards);
  const lastAward = givenAwards.at(-1);

  function requireAccess(): boolean {
    if (!hasAccess) navigation.navigate('Paywall');
    return hasAccess;
  }

  function awardPoints(behaviour: Behaviour, recipients: AwardRecipients): GivenAward | undefined {
    if (!requireAccess()) return undefined;
    const award = { batchId: createId(), behaviour, recipients, awardedAt: new Date().toISOString() };
    enqueueOperations({
      type: 'award_points',
      classId: classroom.id,
      batchId: award.batchId,
      behaviourId: behaviour.id,
      points: behaviour.points,
      studentIds: recipients.students.map((student) => student.id),
      scope: recipients.scope,
      awardedAt: award.awardedAt,
    });
    setGivenAwards((awards) => [...awards, award]);
    setUndoableBatchId(award.batchId);
    playSound('pointsGiven');
    void impactAsync(ImpactFeedbackStyle.Light);
    announceMessage(formatAward(behaviour, recipients));
    return award;
  }

  function undoLastAward(): void {
    if (!lastAward) return;
    const { batchId, behaviour, recipients, awardedAt } = lastAward;
    const batch = classroom.recentBatches.find(({ id }) => id === batchId);
    const studentIds = batch ? getUnrevokedStudentIds(batch) : recipients.students.map((student) => student.id);
    const { points } = behaviour;
    requestRevocation({
      operation: { type: 'revoke_awards', classId: classroom.id, batchId, studentIds, points, awardedAt },
      onCommit: () => {
        setGivenAwards((awards) => awards.filter((award) => award !== lastAward));
        // A keyboard can undo an award that the snackbar no longer names.
        const reportMessage = batchId === undoableBatchId ? announceMessage : showToast;
        reportMessage(`Taken back: ${formatAward(behaviour, recipients)}`);
      },
    });
  }

  return {
    givenAwards,
    undoableAward: lastAward?.batchId === undoableBatchId ? lastAward : undefined,
    requireAccess,
    awardPoints,
    undoLastAward,
    confirmationDialog,
    dismissUndo: () => setUndoableBatchId(undefined),
  };
}
