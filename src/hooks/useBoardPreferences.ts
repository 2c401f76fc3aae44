import type { StudentOrder } from '@/domain/students';

import { useStoredValue } from './useStoredValue';

interface BoardPreferences {
  studentOrder: StudentOrder;
  setStudentOrder: (order: StudentOrder) => void;
  /** Hides what is for the teacher's eyes only on the wide board. */
  isProjecting: boolean;
  setIsProjecting: (isProjecting: boolean) => void;
}

/** Stored on this device only. The order is per class. */
export function useBoardPreferences(classId: string): BoardPreferences {
  const [studentOrder, setStudentOrder] = useStoredValue<StudentOrder>(`board.studentOrder.${classId}`, 'name');
  const [isProjecting, setIsProjecting] = useStoredValue('board.isProjecting', false);
  return { studentOrder, setStudentOrder, isProjecting, setIsProjecting };
}
