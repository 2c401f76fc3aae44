import { orderBy, sumBy, upperFirst } from 'es-toolkit';

import { formatLocalDate, type DateRange } from './dates';
import type { StatsPeriod, StatsRange } from './statsRange';
import { getActiveStudents } from './students';
import type { Behaviour, Classroom, Stats, Student } from './types';

export interface BehaviourTotal {
  behaviour: Behaviour;
  points: number;
}

export interface StudentTotal {
  student: Student;
  points: number;
}

export function sumPoints(totals: readonly { points: number }[]): number {
  return sumBy(totals, (total) => total.points);
}

/** Returns the behaviours that earned points, archived ones included, highest first. */
export function getBehaviourTotals(classroom: Classroom, byBehaviour: Stats['byBehaviour']): BehaviourTotal[] {
  const pointsById = new Map(byBehaviour.map(({ behaviourId, points }) => [behaviourId, points]));
  const totals = classroom.behaviours
    .map((behaviour) => ({ behaviour, points: pointsById.get(behaviour.id) ?? 0 }))
    .filter(({ points }) => points > 0);
  return orderBy(totals, ['points'], ['desc']);
}

/** Returns every unarchived student in alphabetical order, also those without points. */
export function getStudentTotals(classroom: Classroom, byStudent: Stats['byStudent']): StudentTotal[] {
  const pointsById = new Map(byStudent.map(({ studentId, points }) => [studentId, points]));
  return getActiveStudents(classroom).map((student) => ({ student, points: pointsById.get(student.id) ?? 0 }));
}

/** A period without a start begins on its first day with points. `byDay` is in date order. */
export function resolveDateRange({ from, to }: StatsPeriod, byDay: Stats['byDay']): DateRange {
  return { from: from ?? byDay[0]?.date ?? to, to };
}

interface Comparison {
  range: StatsRange;
  /** The first day of the range. */
  from: string;
  points: number;
  previousPoints: number | null;
}

/** The range is still running while the previous one is complete, so a lower total is not called a fall. */
export function describeComparison({ range, from, points, previousPoints }: Comparison): string {
  if (previousPoints === null) return `Since ${formatLocalDate(from, 'd MMM yyyy')}`;
  const previousRange = range === 'this-week' ? 'last week' : 'the 4 weeks before';
  if (points > previousPoints) return `${points - previousPoints} more than ${previousRange}`;
  return `${upperFirst(previousRange)}: ${previousPoints}`;
}
