import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { getPresentStudents, hasActiveStudents } from '@/domain/students';
import type { Classroom, Student } from '@/domain/types';
import { useToday } from '@/hooks/useToday';

import { ClassroomGate } from './ClassroomGate';
import { ToolMessage } from './ToolMessage';

export interface StudentToolProps {
  classroom: Classroom;
  /** Never empty. */
  presentStudents: Student[];
}

function NoStudentsMessage({ classroom }: { classroom: Classroom }): ReactNode {
  const navigation = useNavigation();
  const params = { classId: classroom.id };

  if (!hasActiveStudents(classroom)) {
    return (
      <ToolMessage
        subtitle={classroom.name}
        action={<Button label="Add students" icon="add" onPress={() => navigation.navigate('AddStudents', params)} />}
      >
        <EmptyState
          illustration="emptyStudents"
          title="No students yet"
          message="This tool chooses from your class. Add first names or nicknames to use it."
        />
      </ToolMessage>
    );
  }
  return (
    <ToolMessage
      subtitle={classroom.name}
      action={
        <Button label="Open the class board" onPress={() => navigation.navigate('Board', params, { pop: true })} />
      }
    >
      <EmptyState
        illustration="emptyStudents"
        title="Everyone is away"
        message="This tool chooses from the students who are here. Mark them present in Attendance."
      />
    </ToolMessage>
  );
}

/** Renders a tool that needs a class with at least one present student. */
export function StudentsGate({ children }: { children: (props: StudentToolProps) => ReactNode }): ReactNode {
  const { localDate } = useToday();

  function renderTool(classroom: Classroom): ReactNode {
    const presentStudents = getPresentStudents(classroom, localDate);
    return presentStudents.length > 0 ? (
      children({ classroom, presentStudents })
    ) : (
      <NoStudentsMessage classroom={classroom} />
    );
  }

  return <ClassroomGate>{renderTool}</ClassroomGate>;
}
