import { useIsFocused } from '@react-navigation/native';
import { keyBy } from 'es-toolkit';
import { useState } from 'react';

import { filterStudents, type BoardFilter } from '@/domain/boardFilter';
import { sortStudents, type StudentOrder } from '@/domain/students';
import type { Classroom, Student } from '@/domain/types';
import { useToday } from '@/hooks/useToday';

interface VisibleStudents {
  visibleStudents: Student[];
  /** Sorts and filters again, with the current points. */
  refreshOrder: () => void;
}

/**
 * Returns the students to show, in an order that an award never changes: tiles must not move under a finger.
 * The order is recalculated when the filter, `order` or the day changes, and on returning to the board. Until
 * then, a student who no longer matches "Not yet today" stays, and a new match is appended.
 */
export function useVisibleStudents(classroom: Classroom, filter: BoardFilter, order: StudentOrder): VisibleStudents {
  const today = useToday();
  const isFocused = useIsFocused();
  const [arrangement, setArrangement] = useState<{ key: string; studentIds: string[] }>();

  const key = [filter.id, order, today.localDate, isFocused].join();
  const matchingStudents = filterStudents(classroom, filter, today);
  const keptIds = arrangement?.key === key ? arrangement.studentIds : [];
  const newStudents = matchingStudents.filter(({ id }) => !keptIds.includes(id));
  const studentIds = [...keptIds, ...sortStudents(newStudents, order, classroom.groups).map(({ id }) => id)];
  if (arrangement?.key !== key || newStudents.length > 0) setArrangement({ key, studentIds });

  const eligibleStudents =
    filter.type === 'notYetAwarded' ? classroom.students.filter(({ archived }) => !archived) : matchingStudents;
  const studentsById = keyBy(eligibleStudents, ({ id }) => id);

  return {
    visibleStudents: studentIds.flatMap((id) => studentsById[id] ?? []),
    refreshOrder: () => setArrangement(undefined),
  };
}
