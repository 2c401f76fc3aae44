import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { parseStatsRange } from '@/domain/statsRange';
import { getActiveStudents } from '@/domain/students';
import type { ClassroomScreenProps } from '@/navigation/routes';

import { StudentReportView } from './StudentReportView';

const TITLE = 'Student report';

export function StudentReportScreen({
  classroom,
  route,
  navigation,
}: ClassroomScreenProps<'StudentReport'>): ReactNode {
  const students = getActiveStudents(classroom);
  const studentIndex = students.findIndex(({ id }) => id === route.params.studentId);
  const student = students[studentIndex];

  if (!student) {
    return (
      <Screen header={<ScreenHeader title={TITLE} />}>
        <EmptyState
          illustration="emptyStudents"
          title="This student isn’t in the class"
          message="They may have been deleted. You can restore a student for 30 days."
        >
          <Button label="See students" onPress={() => navigation.replace('Students', { classId: classroom.id })} />
        </EmptyState>
      </Screen>
    );
  }

  // The labels name no neighbour, since a family may be looking at this screen.
  const steps = [
    { icon: 'chevron-up', label: 'Previous student', neighbour: students[studentIndex - 1] },
    { icon: 'chevron-down', label: 'Next student', neighbour: students[studentIndex + 1] },
  ] as const;
  const stepButtons = steps.map(({ icon, label, neighbour }) => (
    <IconButton
      key={icon}
      icon={icon}
      label={label}
      disabled={!neighbour}
      onPress={() => navigation.setParams({ studentId: neighbour?.id })}
    />
  ));

  return (
    <StudentReportView
      header={<ScreenHeader title={TITLE} action={students.length > 1 && stepButtons} />}
      classroom={classroom}
      student={student}
      range={parseStatsRange(route.params.range)}
      onRangeChange={(range) => navigation.setParams({ range })}
    />
  );
}
