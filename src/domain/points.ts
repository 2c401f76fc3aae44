import { sumBy } from 'es-toolkit';

import type { Classroom, Student } from './types';

/** Returns the points that `student` can spend, which is never negative. */
export function getBalance(student: Student): number {
  return Math.max(0, student.earnedPoints - student.spentPoints);
}

/** Returns the points that `student` must earn to cover an award revoked after it was spent. */
export function getDeficit(student: Student): number {
  return Math.max(0, student.spentPoints - student.earnedPoints);
}

/** Returns the earned points of the unarchived students. */
export function getTotalEarnedPoints(classroom: Classroom): number {
  return sumBy(classroom.students, (student) => (student.archived ? 0 : student.earnedPoints));
}
