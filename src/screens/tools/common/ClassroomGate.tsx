import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import type { Classroom } from '@/domain/types';
import { useClassroom } from '@/hooks/useClassroom';
import { MissingClassroomScreen } from '@/screens/status/MissingClassroomScreen';

import { useSelectedClassroom } from '../useSelectedClassroom';
import { AccessGate } from './AccessGate';
import { ToolMessage } from './ToolMessage';
import { useToolRoute } from './useToolRoute';

/** Renders a tool for the route's class, or for the Tools tab's class when the route names none. */
export function ClassroomGate({ children }: { children: (classroom: Classroom) => ReactNode }): ReactNode {
  const navigation = useNavigation();
  const { classId } = useToolRoute();
  const [selectedClassroom] = useSelectedClassroom();
  const classroom = useClassroom(classId ?? selectedClassroom?.id);

  if (classroom) return <AccessGate key={classroom.id}>{children(classroom)}</AccessGate>;
  if (classId) return <MissingClassroomScreen />;

  return (
    <ToolMessage action={<Button label="Create a class" icon="add" onPress={() => navigation.navigate('NewClass')} />}>
      <EmptyState
        illustration="emptyClasses"
        title="This tool needs a class"
        message="Each class has its own students and lists. Create one, then come back here."
      />
    </ToolMessage>
  );
}
