import { uniq } from 'es-toolkit';

import { formatGroupName } from '@/domain/awards';
import { formatCount } from '@/domain/formatCount';
import type { AwardBatch, Classroom, Student } from '@/domain/types';

/** Stands in for a student who was erased after a page was loaded. */
const ERASED_STUDENT = { nickname: 'Deleted student', avatarId: 'fox-1' };

export function getEntryStudent(classroom: Classroom, studentId: string): Pick<Student, 'nickname' | 'avatarId'> {
  return classroom.students.find(({ id }) => id === studentId) ?? ERASED_STUDENT;
}

export function getBehaviourName(classroom: Classroom, batch: AwardBatch): string {
  return classroom.behaviours.find(({ id }) => id === batch.behaviourId)?.name ?? 'Award';
}

/** "Whole class", "Oak table" or "4 students". A batch stores no group, so it is inferred from its students. */
export function getBatchTitle(classroom: Classroom, { scope, studentIds }: AwardBatch): string {
  if (scope === 'class') return 'Whole class';
  if (scope === 'student') return formatCount(studentIds.length, 'student');
  const groupIds = uniq(classroom.students.filter(({ id }) => studentIds.includes(id)).map(({ groupId }) => groupId));
  const group = classroom.groups.find(({ id }) => groupIds.length === 1 && id === groupIds[0]);
  return group ? formatGroupName(group) : 'Table group';
}
