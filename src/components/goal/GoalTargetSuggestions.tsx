import { useField } from 'formik';
import type { ReactNode } from 'react';

import { Chip } from '@/components/common/Chip';
import { ChipGroup } from '@/components/common/ChipGroup';
import { getActiveStudents } from '@/domain/students';
import type { Classroom } from '@/domain/types';

const POINTS_PER_STUDENT = [5, 20, 50];
const MIN_STUDENT_COUNT = 10;

/** Fills the `targetPoints` field with a round number that suits the size of the class. */
export function GoalTargetSuggestions({ classroom }: { classroom: Classroom }): ReactNode {
  const [{ value }, , { setValue }] = useField<string>('targetPoints');
  const studentCount = Math.max(MIN_STUDENT_COUNT, Math.round(getActiveStudents(classroom).length / 5) * 5);

  return (
    <ChipGroup label="Suggested targets">
      {POINTS_PER_STUDENT.map((points) => String(points * studentCount)).map((target) => (
        <Chip key={target} label={`${target} points`} selected={value === target} onPress={() => setValue(target)} />
      ))}
    </ChipGroup>
  );
}
