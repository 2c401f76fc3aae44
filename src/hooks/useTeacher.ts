import { useSessionContext } from '@/context/SessionContext';
import type { Teacher } from '@/domain/types';

import { useTeacherState } from './useTeacherState';

export function useTeacher(): Teacher {
  const { previousTeacher } = useSessionContext();
  const teacher = useTeacherState((state) => state.data.teacher) ?? previousTeacher;
  if (!teacher) {
    throw new Error('useTeacher requires the session status signedIn or expired');
  }
  return teacher;
}
