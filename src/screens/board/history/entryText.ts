import { findBatchGroup, formatGroupName } from '@/domain/awards';
import { formatCount } from '@/domain/formatCount';
import type { AwardBatch, Classroom, Student } from '@/domain/types';

/** Stands in for a student who was erased after a page was loaded. */
const ERASED_STUDENT = { nickname: 'Deleted student', avatarId: 'fox-1' };

export function getEntryStudent(classroom: Classroom, studentId: string): Pick<Student, 'nickname' | 'avatarId'> {
  return classroom.students.find(({ id }) => id === studentId) ?? ERASED_STUDENT;
}

/** "Whole class", "Oak table" or "4 students". */
export function getBatchTitle(classroom: Classroom, batch: AwardBatch): string {
  if (batch.scope === 'class') return 'Whole class';
  if (batch.scope === 'student') return formatCount(batch.studentIds.length, 'student');
  const group = findBatchGroup(classroom, batch);
  return group ? formatGroupName(group) : 'Group';
}
