import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { hasActiveStudents } from '@/domain/students';
import type { ClassroomScreenProps } from '@/navigation/routes';

import { BoardPrintForm } from './BoardPrintForm';

export function BoardPrintScreen({ classroom, navigation }: ClassroomScreenProps<'BoardPrint'>): ReactNode {
  const classId = classroom.id;
  const header = <ScreenHeader title="Board print" subtitle={classroom.name} />;

  if (!hasActiveStudents(classroom)) {
    return (
      <Screen header={header}>
        <EmptyState
          illustration="emptyStudents"
          title="Nobody to print yet"
          message="Add your students, and you can put their points on the wall."
        >
          <Button icon="add" label="Add students" onPress={() => navigation.navigate('AddStudents', { classId })} />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <BoardPrintForm
      header={header}
      classroom={classroom}
      onPresent={(options) => navigation.navigate('Present', { classId, ...options })}
    />
  );
}
