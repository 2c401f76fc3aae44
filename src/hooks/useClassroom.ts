import type { Classroom } from '@/domain/types';

import { useTeacherState } from './useTeacherState';

/** Returns the class with queued operations applied, or undefined if the teacher cannot open it. */
export function useClassroom(classId: string | null | undefined): Classroom | undefined {
  return useTeacherState((state) => state.data.classrooms.find(({ id }) => id === classId));
}
