import { deburr } from 'es-toolkit';

import { sortStudents } from './students';
import type { Student } from './types';

function getSearchKey(text: string): string {
  return deburr(text).toLowerCase().replaceAll('’', "'");
}

/** Returns the alphabetically first student whose nickname starts with `prefix`, ignoring case and accents. */
export function findStudentByPrefix(students: Student[], prefix: string): Student | undefined {
  return sortStudents(students, 'name').find(({ nickname }) => getSearchKey(nickname).startsWith(getSearchKey(prefix)));
}
