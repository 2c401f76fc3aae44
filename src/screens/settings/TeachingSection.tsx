import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { Section } from '@/components/common/Section';
import { getOtherMembers, summarizeMembers } from '@/domain/coteachers';
import { getTimeZoneCity } from '@/domain/timeZones';
import { useClassrooms } from '@/hooks/useClassrooms';
import { useDeletedClassrooms } from '@/hooks/useDeletedClassrooms';
import { useTeacher } from '@/hooks/useTeacher';

export function TeachingSection(): ReactNode {
  const navigation = useNavigation();
  const teacher = useTeacher();
  const classrooms = useClassrooms();
  const deletedClassroomCount = useDeletedClassrooms().length;

  return (
    <Section title="Teaching">
      <ListGroup>
        <ListRow
          icon="people-outline"
          title="Co-teachers"
          value={summarizeMembers(getOtherMembers(classrooms, teacher.id))}
          onPress={() => navigation.navigate('Coteachers')}
        />
        <ListRow
          icon="earth-outline"
          title="Time zone"
          value={getTimeZoneCity(teacher.timeZone)}
          onPress={() => navigation.navigate('TimeZone')}
        />
        <ListRow icon="color-palette-outline" title="Appearance" onPress={() => navigation.navigate('Appearance')} />
        <ListRow
          icon="archive-outline"
          title="Deleted classes"
          value={deletedClassroomCount > 0 ? String(deletedClassroomCount) : undefined}
          onPress={() => navigation.navigate('DeletedClasses')}
        />
      </ListGroup>
    </Section>
  );
}
