import { rankByPoints, type Ranked } from './ranking';
import { getActiveStudents, sortStudents, type StudentOrder } from './students';
import type { Classroom, Group, Student } from './types';

export const BOARD_LAYOUT_OPTIONS = [
  { value: 'grid', label: 'Grid' },
  { value: 'leaderboard', label: 'Leaderboard' },
  { value: 'groups', label: 'Group columns' },
] as const;

export const BOARD_SORT_OPTIONS = [
  { value: 'name', label: 'A to Z' },
  { value: 'points', label: 'Most points' },
  { value: 'group', label: 'By group' },
] as const;

export type BoardLayoutName = (typeof BOARD_LAYOUT_OPTIONS)[number]['value'];

/** How a class is printed or projected. */
export interface BoardOptions {
  layout: BoardLayoutName;
  sort: StudentOrder;
}

export interface GroupColumn {
  /** Null for the students who are in no group. */
  group: Group | null;
  students: Student[];
}

/** A missing or unknown param gives the alphabetical grid, which ranks nobody. */
export function parseBoardOptions(params: { layout?: string; sort?: string }): BoardOptions {
  return {
    layout: BOARD_LAYOUT_OPTIONS.find(({ value }) => value === params.layout)?.value ?? 'grid',
    sort: BOARD_SORT_OPTIONS.find(({ value }) => value === params.sort)?.value ?? 'name',
  };
}

export function getGridStudents(classroom: Classroom, sort: StudentOrder): Student[] {
  return sortStudents(getActiveStudents(classroom), sort, classroom.groups);
}

/** Ranks by earned points. Ties are alphabetical. */
export function getLeaderboard(classroom: Classroom): Ranked<Student>[] {
  return rankByPoints(getActiveStudents(classroom), (student) => student.earnedPoints);
}

/** Returns one column for each group that has students, followed by one for the ungrouped students, if any. */
export function getGroupColumns(classroom: Classroom, sort: StudentOrder): GroupColumn[] {
  const students = getGridStudents(classroom, sort);
  const findGroup = ({ groupId }: Student): Group | null => classroom.groups.find(({ id }) => id === groupId) ?? null;

  return [...classroom.groups, null]
    .map((group) => ({ group, students: students.filter((student) => findGroup(student) === group) }))
    .filter((column) => column.students.length > 0);
}
