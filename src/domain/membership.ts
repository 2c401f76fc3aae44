import type { Classroom } from './types';

export function isOwner(classroom: Classroom, teacherId: string): boolean {
  return classroom.members.some((member) => member.teacherId === teacherId && member.role === 'owner');
}
