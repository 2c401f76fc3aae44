import type { Student } from '../types';

/** Returns the `students` that `studentIds` names, in the order of `studentIds`. */
export function selectStudents(students: readonly Student[], studentIds: readonly string[]): Student[] {
  return studentIds.flatMap((studentId) => students.filter(({ id }) => id === studentId));
}
