import type { ReactNode } from 'react';

import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { Section } from '@/components/common/Section';
import { getOtherMembers, listMemberNames } from '@/domain/coteachers';
import { formatCount } from '@/domain/formatCount';
import { isOwner } from '@/domain/membership';
import { getActiveStudents } from '@/domain/students';
import { useClassrooms } from '@/hooks/useClassrooms';
import { useTeacher } from '@/hooks/useTeacher';

/** The classes that go with the account, and the co-teachers who lose them. */
export function OwnedClassroomList(): ReactNode {
  const teacherId = useTeacher().id;
  const ownedClassrooms = useClassrooms().filter((classroom) => isOwner(classroom, teacherId));
  if (ownedClassrooms.length === 0) return null;

  return (
    <Section title="Classes that will be erased">
      <ListGroup>
        {ownedClassrooms.map((classroom) => {
          const coteacherNames = listMemberNames(getOtherMembers([classroom], teacherId));
          return (
            <ListRow
              key={classroom.id}
              bold
              icon={coteacherNames ? 'people-outline' : 'school-outline'}
              title={classroom.name}
              subtitle={coteacherNames ? `${coteacherNames} will lose it too` : undefined}
              value={formatCount(getActiveStudents(classroom).length, 'student')}
            />
          );
        })}
      </ListGroup>
    </Section>
  );
}
