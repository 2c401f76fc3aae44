import { clamp } from 'es-toolkit';

import type { IllustrationName } from '@/constants/illustrations';

import type { Goal } from './types';

export const STAGE_ILLUSTRATIONS = ['goalStage1', 'goalStage2', 'goalStage3', 'goalStage4', 'goalStage5'] as const;

/** Returns the progress from 0 to 1. */
export function getGoalFraction(goal: Goal): number {
  return clamp(goal.progressPoints / goal.targetPoints, 0, 1);
}

export function isGoalReached(goal: Goal): boolean {
  return goal.progressPoints >= goal.targetPoints;
}

/** Returns one of five illustrations, each covering 20% of the progress. A null `goal` gets the first. */
export function getGoalIllustration(goal: Goal | null): IllustrationName {
  const stageIndex = goal ? Math.floor(getGoalFraction(goal) * STAGE_ILLUSTRATIONS.length) : 0;
  return STAGE_ILLUSTRATIONS[stageIndex] ?? 'goalStage5';
}
