import type { Classroom, OperationOfType, TeacherData } from '../types';
import { mergeChanges } from './entityList';

export function createClassroom(
  data: TeacherData,
  { classId, name }: OperationOfType<'create_classroom'>,
): TeacherData {
  const { id: teacherId, displayName } = data.teacher;
  const classroom: Classroom = {
    id: classId,
    // The server assigns `version` and `displayToken`.
    version: 0,
    displayToken: '',
    name,
    displayOpacity: 0,
    groups: [],
    behaviours: [],
    rewards: [],
    toolLists: [],
    goal: null,
    members: [{ teacherId, displayName, role: 'owner' }],
    students: [],
    absences: [],
    recentBatches: [],
    recentRedemptions: [],
  };
  return { ...data, classrooms: [...data.classrooms, classroom] };
}

export function updateClassroom(
  classroom: Classroom,
  { name, displayOpacity }: OperationOfType<'update_classroom'>,
): Classroom {
  return mergeChanges(classroom, { name, displayOpacity });
}

export function deleteClassroom(
  data: TeacherData,
  { classId }: OperationOfType<'delete_classroom'>,
  deletedAt: string,
): TeacherData {
  const classroom = data.classrooms.find(({ id }) => id === classId);
  if (!classroom) {
    return data;
  }
  return {
    ...data,
    classrooms: data.classrooms.filter(({ id }) => id !== classId),
    deletedClassrooms: [{ id: classId, name: classroom.name, deletedAt }, ...data.deletedClassrooms],
    restorableClassrooms: [...data.restorableClassrooms, classroom],
  };
}

/** A class that is not in `restorableClassrooms` reappears with its next snapshot. */
export function restoreClassroom(data: TeacherData, { classId }: OperationOfType<'restore_classroom'>): TeacherData {
  const restoredClassrooms = data.restorableClassrooms.filter(({ id }) => id === classId);
  return {
    ...data,
    classrooms: [...data.classrooms, ...restoredClassrooms],
    deletedClassrooms: data.deletedClassrooms.filter(({ id }) => id !== classId),
    restorableClassrooms: data.restorableClassrooms.filter(({ id }) => id !== classId),
  };
}
