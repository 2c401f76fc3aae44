import { isGoalReached } from '@/domain/goal';
import type { Goal } from '@/domain/types';

/** The accessible name of the goal's strip and card. */
export function getGoalLabel(goal: Goal | null): string {
  if (!goal) return 'Set a class goal';
  const progressText = isGoalReached(goal) ? 'reached' : `${goal.progressPoints} of ${goal.targetPoints} points`;
  return `Class goal: ${goal.name}, ${progressText}`;
}
