import { formatCount } from './formatCount';
import type { AwardBatch, AwardScope, Behaviour, Classroom, Group, Student } from './types';

export interface AwardRecipients {
  students: Student[];
  scope: AwardScope;
  /** Names the recipients as a whole, such as "Oak table". Without it, they are named or counted. */
  label?: string;
}

/** Returns the unarchived behaviours, in the teacher's order. */
export function getAwardableBehaviours(classroom: Classroom): Behaviour[] {
  return classroom.behaviours.filter((behaviour) => !behaviour.archived);
}

export function getUnrevokedStudentIds(batch: AwardBatch): string[] {
  return batch.studentIds.filter((studentId) => !batch.revokedStudentIds.includes(studentId));
}

/** A batch stores no group. Returns the one that all the students of a group award are in now, if any. */
export function findBatchGroup(classroom: Classroom, { scope, studentIds }: AwardBatch): Group | undefined {
  const students = classroom.students.filter(({ id }) => studentIds.includes(id));
  if (scope !== 'group' || students.length === 0) return undefined;
  return classroom.groups.find(({ id }) => students.every(({ groupId }) => groupId === id));
}

/** "Oak table" for a group named "Oak"; "Table 1" and "Red team" are returned unchanged. */
export function formatGroupName({ name }: Group): string {
  return /\b(table|group|team|row|house)s?\b/i.test(name) ? name : `${name} table`;
}

/** "Ana", "4 students", or the recipients' own label. */
export function formatRecipients({ students, label }: AwardRecipients): string {
  const [firstStudent] = students;
  if (label) return label;
  return firstStudent && students.length === 1 ? firstStudent.nickname : formatCount(students.length, 'student');
}

/** "+2 Kindness for Ana". */
export function formatAward(behaviour: Behaviour, recipients: AwardRecipients): string {
  const recipientText = recipients.scope === 'class' ? 'the whole class' : formatRecipients(recipients);
  return `+${behaviour.points} ${behaviour.name} for ${recipientText}`;
}

/** Returns the student of an individual award, or undefined for a selection, a group or the class. */
export function getIndividualRecipient({ students, scope }: AwardRecipients): Student | undefined {
  return scope === 'student' && students.length === 1 ? students[0] : undefined;
}
