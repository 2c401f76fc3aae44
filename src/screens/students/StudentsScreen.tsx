import { useState, type ReactNode } from 'react';

import { Avatar } from '@/components/common/Avatar';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { LimitDialog } from '@/components/common/LimitDialog';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { OfflineBanner } from '@/components/common/OfflineBanner';
import { RestoreRow } from '@/components/common/RestoreRow';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { Section } from '@/components/common/Section';
import { RESTORE_PERIOD_DAYS } from '@/constants/limits';
import { formatGroupName } from '@/domain/awards';
import { getCapacityError } from '@/domain/capacity';
import { formatCount } from '@/domain/formatCount';
import { getBalance } from '@/domain/points';
import { getActiveStudents } from '@/domain/students';
import type { Student } from '@/domain/types';
import { useEnqueueOperations } from '@/hooks/useEnqueueOperations';
import type { ClassroomScreenProps } from '@/navigation/routes';

export function StudentsScreen({ classroom, navigation }: ClassroomScreenProps<'Students'>): ReactNode {
  const classId = classroom.id;
  const enqueueOperations = useEnqueueOperations();
  const [capacityError, setCapacityError] = useState<string>();
  const students = getActiveStudents(classroom);
  const deletedStudents = classroom.students.filter((student) => student.archived);

  const runWithinCapacity = (action: () => void): void => {
    const error = getCapacityError(classroom, 'students');
    if (error) setCapacityError(error);
    else action();
  };

  const restoreStudent = ({ id }: Student): void =>
    runWithinCapacity(() => enqueueOperations({ type: 'update_student', classId, studentId: id, archived: false }));

  const getGroupName = ({ groupId }: Student): string | undefined => {
    const group = classroom.groups.find(({ id }) => id === groupId);
    return group && formatGroupName(group);
  };

  const groupsButton = (
    <Button variant="link" label="Groups" onPress={() => navigation.navigate('Groups', { classId })} />
  );

  return (
    <Screen
      header={<ScreenHeader title="Students" subtitle={classroom.name} action={groupsButton} />}
      footer={
        <Button
          icon="add"
          label="Add students"
          onPress={() => runWithinCapacity(() => navigation.navigate('AddStudents', { classId }))}
        />
      }
    >
      <OfflineBanner />
      {students.length === 0 ? (
        <EmptyState
          illustration="emptyStudents"
          title="No students yet"
          message="Type their names or paste your class list. Everyone gets a woodland creature."
        />
      ) : (
        <Section title={formatCount(students.length, 'student')} detail="Tap to edit">
          <ListGroup dividerInset={68}>
            {students.map((student) => (
              <ListRow
                key={student.id}
                bold
                leading={<Avatar avatarId={student.avatarId} />}
                title={student.nickname}
                subtitle={getGroupName(student)}
                value={formatCount(getBalance(student), 'point')}
                onPress={() => navigation.navigate('StudentEditor', { classId, studentId: student.id })}
              />
            ))}
          </ListGroup>
        </Section>
      )}
      {deletedStudents.length > 0 && (
        <Section title="Deleted" detail={`Erased after ${RESTORE_PERIOD_DAYS} days`}>
          <ListGroup dividerInset={68}>
            {deletedStudents.map((student) => (
              <RestoreRow
                key={student.id}
                leading={<Avatar muted avatarId={student.avatarId} />}
                title={student.nickname}
                subtitle={formatCount(getBalance(student), 'point')}
                onRestore={() => restoreStudent(student)}
              />
            ))}
          </ListGroup>
        </Section>
      )}
      {capacityError && <LimitDialog message={capacityError} onClose={() => setCapacityError(undefined)} />}
    </Screen>
  );
}
