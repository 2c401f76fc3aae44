import type { Classroom } from '@/domain/types';
import { useClassrooms } from '@/hooks/useClassrooms';
import { useStoredValue } from '@/hooks/useStoredValue';

/** The class of the Tools tab: the one last chosen on this device, or else the first. */
export function useSelectedClassroom(): [Classroom | undefined, (classId: string) => void] {
  const classrooms = useClassrooms();
  const [classId, setClassId] = useStoredValue<string | null>('tools.classId.v1', null);
  return [classrooms.find(({ id }) => id === classId) ?? classrooms[0], setClassId];
}
