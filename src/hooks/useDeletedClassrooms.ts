import type { DeletedClassroom } from '@/domain/types';

import { useTeacherState } from './useTeacherState';

const NO_DELETED_CLASSROOMS: DeletedClassroom[] = [];

/** Returns the deleted classes that the teacher can restore. */
export function useDeletedClassrooms(): DeletedClassroom[] {
  return useTeacherState((state) => state.data.deletedClassrooms) ?? NO_DELETED_CLASSROOMS;
}
