import { sumBy } from 'es-toolkit';

import type { AwardBatch, Classroom, Goal, OperationOfType } from '../types';

type BatchAmount = Pick<AwardBatch, 'points' | 'awardedAt'>;

function isAwardedSince(batch: BatchAmount, startedAt: string): boolean {
  return Date.parse(batch.awardedAt) >= Date.parse(startedAt);
}

function getProgressPoints(classroom: Classroom, startedAt: string): number {
  // The current goal's progress may include awards that are older than `recentBatches`.
  if (classroom.goal && Date.parse(classroom.goal.startedAt) === Date.parse(startedAt)) {
    return classroom.goal.progressPoints;
  }
  return sumBy(
    classroom.recentBatches.filter((batch) => isAwardedSince(batch, startedAt)),
    (batch) => batch.points * (batch.studentIds.length - batch.revokedStudentIds.length),
  );
}

export function setGoal(classroom: Classroom, { goal }: OperationOfType<'set_goal'>): Classroom {
  if (!goal) {
    return { ...classroom, goal: null };
  }
  return {
    ...classroom,
    goal: { ...goal, progressPoints: getProgressPoints(classroom, goal.startedAt) },
  };
}

/** Counts `awardCount` awards of `batch` towards `goal`. A negative `awardCount` removes them. */
export function addGoalProgress(goal: Goal | null, batch: BatchAmount, awardCount: number): Goal | null {
  if (!goal || !isAwardedSince(batch, goal.startedAt)) {
    return goal;
  }
  return { ...goal, progressPoints: goal.progressPoints + batch.points * awardCount };
}
