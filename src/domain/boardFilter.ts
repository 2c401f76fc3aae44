import { formatGroupName, type AwardRecipients } from './awards';
import type { LocalDay } from './localDay';
import { getAbsentStudentIds, getNotYetAwardedStudents } from './students';
import type { Classroom, Group, Student } from './types';

export const NOT_YET_AWARDED_FILTER_ID = 'not-yet-today';

/** `id` is the value of the Class Board's `filter` route parameter. */
export type BoardFilter =
  | { type: 'all'; id: undefined }
  | { type: 'notYetAwarded'; id: typeof NOT_YET_AWARDED_FILTER_ID }
  | { type: 'group'; id: string; group: Group };

/** An unknown `filterId`, such as that of a deleted group, gives the `all` filter. */
export function parseBoardFilter(filterId: string | undefined, groups: Group[]): BoardFilter {
  if (filterId === NOT_YET_AWARDED_FILTER_ID) return { type: 'notYetAwarded', id: filterId };
  const group = groups.find(({ id }) => id === filterId);
  return group ? { type: 'group', id: group.id, group } : { type: 'all', id: undefined };
}

/** Returns the students that match `filter`, in no particular order: it runs on every award, and collation is slow. */
export function filterStudents(classroom: Classroom, filter: BoardFilter, today: LocalDay): Student[] {
  if (filter.type === 'notYetAwarded') return getNotYetAwardedStudents(classroom, today);
  return classroom.students.filter(
    ({ archived, groupId }) => !archived && (filter.type === 'all' || groupId === filter.id),
  );
}

/** Returns the recipients of an award to everyone who matches `filter`. Absent students are skipped. */
export function getFilterRecipients(classroom: Classroom, filter: BoardFilter, today: LocalDay): AwardRecipients {
  const absentStudentIds = getAbsentStudentIds(classroom, today.localDate);
  const students = filterStudents(classroom, filter, today).filter(({ id }) => !absentStudentIds.has(id));
  switch (filter.type) {
    case 'all':
      return { students, scope: 'class', label: 'Whole class' };
    case 'group':
      return { students, scope: 'group', label: formatGroupName(filter.group) };
    case 'notYetAwarded':
      return { students, scope: 'student' };
  }
}
