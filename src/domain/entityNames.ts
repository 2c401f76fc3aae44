// History and reports can be newer than the snapshot, and so name a behaviour or a reward that it lacks.
import type { Classroom } from './types';

export function getBehaviourName(classroom: Classroom, behaviourId: string): string {
  return classroom.behaviours.find(({ id }) => id === behaviourId)?.name ?? 'Award';
}

export function getRewardName(classroom: Classroom, rewardId: string): string {
  return classroom.rewards.find(({ id }) => id === rewardId)?.name ?? 'Reward';
}
