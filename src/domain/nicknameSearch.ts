import { normalizeSearchText } from './search';
import { sortStudents } from './students';
import type { Student } from './types';

/** Returns the alphabetically first student whose nickname starts with `prefix`, ignoring case and accents. */
export function findStudentByPrefix(students: Student[], prefix: string): Student | undefined {
  return sortStudents(students, 'name').find(({ nickname }) =>
    normalizeSearchText(nickname).startsWith(normalizeSearchText(prefix)),
  );
}
