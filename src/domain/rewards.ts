import { REWARD_SUGGESTIONS, type RewardTemplate } from '@/constants/rewardSuggestions';

import { includesName } from './names';
import { getBalance } from './points';
import type { Classroom, Reward, Student } from './types';

/** Returns the unarchived rewards, cheapest first. */
export function getOfferedRewards(classroom: Classroom): Reward[] {
  return classroom.rewards.filter((reward) => !reward.archived).sort((first, second) => first.cost - second.cost);
}

/** Returns the suggestions whose name the class does not have yet, archived or not. */
export function getRewardSuggestions(classroom: Classroom): RewardTemplate[] {
  const names = classroom.rewards.map((reward) => reward.name);
  return REWARD_SUGGESTIONS.filter((suggestion) => !includesName(names, suggestion.name));
}

/** Returns the points that `student` must still earn to afford `reward`, including any deficit. */
export function getShortfall(student: Student, reward: Reward): number {
  return Math.max(0, reward.cost - (student.earnedPoints - student.spentPoints));
}

export function canAfford(student: Student, reward: Reward): boolean {
  return getShortfall(student, reward) === 0;
}

/** Says which of `students` cannot afford `reward`, or returns undefined when all can. */
export function describeShortfall(students: readonly Student[], reward: Reward): string | undefined {
  const [first, second, ...others] = students.filter((student) => !canAfford(student, reward));
  if (!first) return undefined;
  if (!second) return `${first.nickname} has ${getBalance(first)} and needs ${getShortfall(first, reward)} more.`;
  const rest = others.length === 0 ? second.nickname : `${others.length + 1} others`;
  return `${first.nickname} and ${rest} have fewer than ${reward.cost}.`;
}
