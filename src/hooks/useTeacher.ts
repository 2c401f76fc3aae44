import type { Teacher } from '@/domain/types';

import { useTeacherState } from './useTeacherState';

export function useTeacher(): Teacher {
  const teacher = useTeacherState((state) => state.data.teacher);
  if (!teacher) {
    throw new Error('useTeacher requires the session status signedIn or expired');
  }
  return teacher;
}
