import type { Classroom, OperationOfType, Teacher, TeacherData } from '../types';
import { mergeChanges } from './entityList';

function renameMember(classroom: Classroom, { id, displayName }: Teacher): Classroom {
  const members = classroom.members.map((member) => (member.teacherId === id ? { ...member, displayName } : member));
  return { ...classroom, members };
}

export function updateTeacher(
  data: TeacherData,
  { displayName, timeZone, soundPrefs }: OperationOfType<'update_teacher'>,
): TeacherData {
  const teacher = mergeChanges(data.teacher, {
    displayName,
    timeZone,
    soundPrefs: soundPrefs && mergeChanges(data.teacher.soundPrefs, soundPrefs),
  });
  if (teacher.displayName === data.teacher.displayName) {
    return { ...data, teacher };
  }
  const classrooms = data.classrooms.map((classroom) => renameMember(classroom, teacher));
  return { ...data, teacher, classrooms };
}
