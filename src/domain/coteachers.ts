import { uniqBy } from 'es-toolkit';

import { formatCount } from './formatCount';
import type { Classroom, Member } from './types';

/** Returns each other teacher of `classrooms` once. */
export function getOtherMembers(classrooms: Classroom[], teacherId: string): Member[] {
  const members = classrooms.flatMap((classroom) => classroom.members);
  return uniqBy(members, (member) => member.teacherId).filter((member) => member.teacherId !== teacherId);
}

/** "Mr Okafor" or "3 teachers"; undefined for no members. */
export function summarizeMembers(members: Member[]): string | undefined {
  return members.length > 1 ? formatCount(members.length, 'teacher') : members[0]?.displayName;
}

export function listMemberNames(members: Member[]): string {
  return members.map((member) => member.displayName).join(', ');
}
