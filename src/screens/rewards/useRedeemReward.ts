import { useState } from 'react';

import { formatRecipients } from '@/domain/awards';
import type { Classroom, OperationInput, OperationOfType, Reward, Student } from '@/domain/types';
import { useEnqueueOperations } from '@/hooks/useEnqueueOperations';
import { createId } from '@/services/ids';
import { announceMessage } from '@/services/screenReader';

type RedeemOperation = OperationOfType<'redeem_reward'>;

interface RedemptionControls {
  redeemReward: (reward: Reward, students: Student[]) => void;
  /** The last redemption made here, until it is revoked or the server rejects it. */
  latestRedemption?: { message: string; revoke: () => void };
}

function buildRevocation({ classId, redemptionId, studentId, cost }: RedeemOperation): OperationInput {
  return { type: 'revoke_redemption', classId, redemptionId, studentId, cost };
}

export function useRedeemReward(classroom: Classroom): RedemptionControls {
  const enqueueOperations = useEnqueueOperations();
  const [latest, setLatest] = useState<{ message: string; operations: RedeemOperation[] }>();

  const redeemReward = (reward: Reward, students: Student[]): void => {
    const createdAt = new Date().toISOString();
    const operations = students.map((student): RedeemOperation => ({
      type: 'redeem_reward',
      classId: classroom.id,
      redemptionId: createId(),
      studentId: student.id,
      rewardId: reward.id,
      cost: reward.cost,
      createdAt,
    }));
    const message = `${reward.name} for ${formatRecipients({ students, scope: 'student' })}`;
    enqueueOperations(...operations);
    setLatest({ message, operations });
    announceMessage(`Redeemed ${message}`);
  };

  const isInEffect = ({ redemptionId }: RedeemOperation): boolean =>
    classroom.recentRedemptions.some(({ id, revoked }) => id === redemptionId && !revoked);
  if (!latest?.operations.some(isInEffect)) return { redeemReward };

  const revoke = (): void => enqueueOperations(...latest.operations.map(buildRevocation));
  return { redeemReward, latestRedemption: { message: latest.message, revoke } };
}
