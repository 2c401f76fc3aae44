import type { ReactNode } from 'react';

import { OfflineBanner } from '@/components/common/OfflineBanner';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { isOwner } from '@/domain/membership';
import { useClassrooms } from '@/hooks/useClassrooms';
import { useTeacher } from '@/hooks/useTeacher';
import type { ScreenProps } from '@/navigation/routes';
import { MissingClassroomScreen } from '@/screens/status/MissingClassroomScreen';

import { ClassroomChooser } from './ClassroomChooser';
import { InvitationsSection } from './InvitationsSection';
import { MembersSection } from './MembersSection';

/** The teachers of the class that `classId` names. Without one, the teacher first chooses a class. */
export function CoteachersScreen({ navigation, route }: ScreenProps<'Coteachers'>): ReactNode {
  const teacher = useTeacher();
  const classrooms = useClassrooms();
  const classId = route.params?.classId;
  if (!classId) return <ClassroomChooser onSelect={(id) => navigation.push('Coteachers', { classId: id })} />;

  const classroom = classrooms.find(({ id }) => id === classId);
  if (!classroom) return <MissingClassroomScreen />;

  return (
    <Screen key={classId} header={<ScreenHeader title="Co-teachers" subtitle={classroom.name} />}>
      <OfflineBanner />
      {isOwner(classroom, teacher.id) && <InvitationsSection classroom={classroom} />}
      <MembersSection classroom={classroom} />
    </Screen>
  );
}
