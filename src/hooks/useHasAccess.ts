import { hasAccess } from '@/domain/access';

import { useClockValue } from './useClockValue';
import { useTeacher } from './useTeacher';

/** Returns whether the teacher may give awards and open tools. It changes when the trial ends. */
export function useHasAccess(): boolean {
  const teacher = useTeacher();
  return useClockValue((now) => hasAccess(teacher, now));
}
