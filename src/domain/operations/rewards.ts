import type { Classroom, OperationOfType, Reward } from '../types';
import { mergeChanges, updateEntity } from './entityList';

export function createReward(
  classroom: Classroom,
  { rewardId, name, cost, icon }: OperationOfType<'create_reward'>,
): Classroom {
  const reward: Reward = { id: rewardId, name, cost, icon, archived: false };
  return { ...classroom, rewards: [...classroom.rewards, reward] };
}

export function updateReward(
  classroom: Classroom,
  { rewardId, name, cost, icon, archived }: OperationOfType<'update_reward'>,
): Classroom {
  const rewards = updateEntity(classroom.rewards, rewardId, (reward) =>
    mergeChanges(reward, { name, cost, icon, archived }),
  );
  return { ...classroom, rewards };
}
