import { getAbsentStudentIds } from '@/domain/students';
import type { Classroom, OperationInput, Student } from '@/domain/types';
import { useEnqueueOperations } from '@/hooks/useEnqueueOperations';
import { useToday } from '@/hooks/useToday';

export interface Attendance {
  /** Today's absences, of unarchived students only. */
  absentStudentIds: Set<string>;
  presentStudents: Student[];
  setAbsent: (studentIds: string[], absent: boolean) => void;
}

export function useAttendance(classroom: Classroom): Attendance {
  const { localDate } = useToday();
  const enqueueOperations = useEnqueueOperations();
  const markedStudentIds = getAbsentStudentIds(classroom, localDate);
  const students = classroom.students.filter(({ archived }) => !archived);

  function setAbsent(studentIds: string[], absent: boolean): void {
    enqueueOperations(
      ...studentIds.map((studentId): OperationInput => ({
        type: 'set_attendance',
        classId: classroom.id,
        studentId,
        localDate,
        absent,
      })),
    );
  }

  return {
    absentStudentIds: new Set(students.map(({ id }) => id).filter((id) => markedStudentIds.has(id))),
    presentStudents: students.filter(({ id }) => !markedStudentIds.has(id)),
    setAbsent,
  };
}

/** "24 here · 2 away". */
export function formatAttendance({ presentStudents, absentStudentIds }: Attendance): string {
  const presentText = `${presentStudents.length} here`;
  return absentStudentIds.size === 0 ? presentText : `${presentText} · ${absentStudentIds.size} away`;
}
