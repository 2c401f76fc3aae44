import { difference, intersection } from 'es-toolkit';

import { getChangedFields } from '@/domain/changedFields';
import { getGroupMembers } from '@/domain/groupEditing';
import type { Classroom, Group, OperationInput } from '@/domain/types';
import { useEnqueueOperations } from '@/hooks/useEnqueueOperations';
import { createId } from '@/services/ids';

export interface GroupFields extends Pick<Group, 'name' | 'colour'> {
  studentIds: string[];
}

/** Returns a function that queues the difference between a group's `initialFields` and its edited `fields`. */
export function useSaveGroup(
  classroom: Classroom,
  existingGroupId: string | undefined,
  initialFields: GroupFields,
): (fields: GroupFields) => void {
  const enqueueOperations = useEnqueueOperations();

  return ({ studentIds, ...fields }) => {
    const classId = classroom.id;
    const groupId = existingGroupId ?? createId();
    const changes = getChangedFields(initialFields, fields);
    const operations: OperationInput[] = [];
    if (!existingGroupId) operations.push({ type: 'create_group', classId, groupId, ...fields });
    else if (changes) operations.push({ type: 'update_group', classId, groupId, ...changes });

    for (const studentId of difference(studentIds, initialFields.studentIds)) {
      operations.push({ type: 'update_student', classId, studentId, groupId });
    }
    // A student whom another device has moved meanwhile stays in the new group.
    const memberIds = getGroupMembers(classroom.students, groupId).map(({ id }) => id);
    for (const studentId of intersection(difference(initialFields.studentIds, studentIds), memberIds)) {
      operations.push({ type: 'update_student', classId, studentId, groupId: null });
    }
    enqueueOperations(...operations);
  };
}
