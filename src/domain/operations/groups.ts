import type { Classroom, OperationOfType } from '../types';
import { mergeChanges, updateEntity } from './entityList';

export function createGroup(
  classroom: Classroom,
  { groupId, name, colour }: OperationOfType<'create_group'>,
): Classroom {
  return { ...classroom, groups: [...classroom.groups, { id: groupId, name, colour }] };
}

export function updateGroup(
  classroom: Classroom,
  { groupId, name, colour }: OperationOfType<'update_group'>,
): Classroom {
  const groups = updateEntity(classroom.groups, groupId, (group) => mergeChanges(group, { name, colour }));
  return { ...classroom, groups };
}

export function deleteGroup(classroom: Classroom, { groupId }: OperationOfType<'delete_group'>): Classroom {
  return {
    ...classroom,
    groups: classroom.groups.filter((group) => group.id !== groupId),
    students: classroom.students.map((student) =>
      student.groupId === groupId ? { ...student, groupId: null } : student,
    ),
  };
}
