import type { Classroom } from '@/domain/types';

import { useTeacherState } from './useTeacherState';

const NO_CLASSROOMS: Classroom[] = [];

/** Returns the classes that the teacher owns or co-teaches, with queued operations applied. */
export function useClassrooms(): Classroom[] {
  return useTeacherState((state) => state.data.classrooms) ?? NO_CLASSROOMS;
}
