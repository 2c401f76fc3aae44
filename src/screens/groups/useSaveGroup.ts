import { difference } from 'es-toolkit';

import { getChangedFields } from '@/domain/changedFields';
import type { Group, OperationInput } from '@/domain/types';
import { useEnqueueOperations } from '@/hooks/useEnqueueOperations';
import { createId } from '@/services/ids';

export interface GroupFields extends Pick<Group, 'name' | 'colour'> {
  studentIds: string[];
}

/** Returns a function that queues the difference between a group's `initialFields` and its edited `fields`. */
export function useSaveGroup(
  classId: string,
  existingGroupId: string | undefined,
  initialFields: GroupFields,
): (fields: GroupFields) => void {
  const enqueueOperations = useEnqueueOperations();

  return ({ studentIds, ...fields }) => {
    const groupId = existingGroupId ?? createId();
    const changes = getChangedFields(initialFields, fields);
    const operations: OperationInput[] = [];
    if (!existingGroupId) operations.push({ type: 'create_group', classId, groupId, ...fields });
    else if (changes) operations.push({ type: 'update_group', classId, groupId, ...changes });

    for (const studentId of difference(studentIds, initialFields.studentIds)) {
      operations.push({ type: 'update_student', classId, studentId, groupId });
    }
    for (const studentId of difference(initialFields.studentIds, studentIds)) {
      operations.push({ type: 'update_student', classId, studentId, groupId: null });
    }
    enqueueOperations(...operations);
  };
}
