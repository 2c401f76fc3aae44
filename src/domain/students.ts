import type { LocalDay } from './localDay';
import { getBalance } from './points';
import { compareNames } from './text';
import type { Classroom, Group, Student } from './types';

export type StudentOrder = 'name' | 'points' | 'balance' | 'group';

function compareByNickname(first: Student, second: Student): number {
  return compareNames(first.nickname, second.nickname) || first.sortOrder - second.sortOrder;
}

/**
 * Returns a sorted copy of `students`. `points` (earned) and `balance` put the highest first; `group`
 * follows the order of `groups`, with ungrouped students last. Ties are alphabetical.
 */
export function sortStudents(
  students: readonly Student[],
  order: StudentOrder,
  groups: readonly Group[] = [],
): Student[] {
  const getSortKey = (student: Student): number => {
    switch (order) {
      case 'name':
        return 0;
      case 'points':
        return -student.earnedPoints;
      case 'balance':
        return -getBalance(student);
      case 'group': {
        const groupIndex = groups.findIndex((group) => group.id === student.groupId);
        return groupIndex === -1 ? groups.length : groupIndex;
      }
    }
  };
  return [...students].sort(
    (first, second) => getSortKey(first) - getSortKey(second) || compareByNickname(first, second),
  );
}

/** Returns the unarchived students in alphabetical order. */
export function getActiveStudents(classroom: Classroom): Student[] {
  return sortStudents(
    classroom.students.filter((student) => !student.archived),
    'name',
  );
}

export function hasActiveStudents(classroom: Classroom): boolean {
  return classroom.students.some((student) => !student.archived);
}

export function getAbsentStudentIds(classroom: Classroom, localDate: string): Set<string> {
  return new Set(
    classroom.absences.filter((absence) => absence.localDate === localDate).map((absence) => absence.studentId),
  );
}

export function getPresentStudents(classroom: Classroom, localDate: string): Student[] {
  const absentStudentIds = getAbsentStudentIds(classroom, localDate);
  return getActiveStudents(classroom).filter((student) => !absentStudentIds.has(student.id));
}

/** Returns the present students who have no individual award since `today` started. */
export function getNotYetAwardedStudents(classroom: Classroom, today: LocalDay): Student[] {
  return getPresentStudents(classroom, today.localDate).filter(
    ({ lastIndividualAwardAt }) =>
      lastIndividualAwardAt === null || Date.parse(lastIndividualAwardAt) < today.startTime,
  );
}
