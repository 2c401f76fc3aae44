import { findBatchGroup, formatGroupName, getUnrevokedStudentIds } from '../awards';
import { getBehaviourName } from '../entityNames';
import { getActiveStudents } from '../students';
import type { AwardBatch, Classroom, Student } from '../types';

/** An older award arrives silently, as when another device sends its queue after a lesson offline. */
const MAX_AWARD_AGE_MS = 60_000;

export interface Celebration {
  batchId: string;
  headline: string;
  behaviourName: string;
  points: number;
  students: Student[];
}

/** Returns the ids of the batches of the last minute that `previousBatches` lacks, oldest first. */
export function findFreshBatchIds(previousBatches: AwardBatch[], batches: AwardBatch[], now: number): string[] {
  const previousIds = new Set(previousBatches.map(({ id }) => id));
  return batches
    .filter(({ id, awardedAt }) => !previousIds.has(id) && now - Date.parse(awardedAt) <= MAX_AWARD_AGE_MS)
    .map(({ id }) => id)
    .reverse();
}

function formatHeadline(classroom: Classroom, batch: AwardBatch, students: Student[]): string {
  if (batch.scope === 'class') return 'Well done, everyone!';
  const group = findBatchGroup(classroom, batch);
  if (group) return `Well done, ${formatGroupName(group)}!`;
  if (students.length > 2) return `Well done, all ${students.length} of you!`;
  return `Well done, ${students.map(({ nickname }) => nickname).join(' and ')}!`;
}

/** Returns null once the batch has been taken back, so that nobody watches a mistake being celebrated. */
export function buildCelebration(classroom: Classroom, batchId: string): Celebration | null {
  const batch = classroom.recentBatches.find(({ id }) => id === batchId);
  if (!batch) return null;
  const studentIds = getUnrevokedStudentIds(batch);
  const students = getActiveStudents(classroom).filter(({ id }) => studentIds.includes(id));
  if (students.length === 0) return null;

  return {
    batchId,
    headline: formatHeadline(classroom, batch, students),
    behaviourName: getBehaviourName(classroom, batch.behaviourId),
    points: batch.points,
    students,
  };
}
