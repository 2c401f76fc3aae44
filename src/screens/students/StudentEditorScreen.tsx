import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { RESTORE_PERIOD_DAYS } from '@/constants/limits';
import type { ClassroomScreenProps } from '@/navigation/routes';

import { StudentForm } from './StudentForm';

export function StudentEditorScreen({
  classroom,
  route,
  navigation,
}: ClassroomScreenProps<'StudentEditor'>): ReactNode {
  const student = classroom.students.find(({ id, archived }) => id === route.params.studentId && !archived);
  if (student) return <StudentForm key={student.id} classroom={classroom} student={student} />;

  return (
    <Screen
      header={<ScreenHeader title="Edit student" dismissal="close" />}
      footer={
        <Button label="See all students" onPress={() => navigation.popTo('Students', { classId: classroom.id })} />
      }
    >
      <EmptyState
        illustration="emptyStudents"
        title="This student was deleted"
        message={`You can restore a student from the Students list for ${RESTORE_PERIOD_DAYS} days.`}
      />
    </Screen>
  );
}
