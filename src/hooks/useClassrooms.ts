import { useMemo } from 'react';

import { compareNames } from '@/domain/text';
import type { Classroom } from '@/domain/types';

import { useTeacherState } from './useTeacherState';

/** Returns the classes that the teacher owns or co-teaches, by name, with the queue applied. */
export function useClassrooms(): Classroom[] {
  const classrooms = useTeacherState((state) => state.data.classrooms);
  return useMemo(
    () => [...(classrooms ?? [])].sort((first, second) => compareNames(first.name, second.name)),
    [classrooms],
  );
}
