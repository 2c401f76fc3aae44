import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { Section } from '@/components/common/Section';
import { getOtherMembers, listMemberNames } from '@/domain/coteachers';
import { useClassrooms } from '@/hooks/useClassrooms';
import { useTeacher } from '@/hooks/useTeacher';

export function ClassroomChooser({ onSelect }: { onSelect: (classId: string) => void }): ReactNode {
  const navigation = useNavigation();
  const teacher = useTeacher();
  const classrooms = useClassrooms();
  const hasClassrooms = classrooms.length > 0;

  return (
    <Screen
      header={<ScreenHeader title="Co-teachers" />}
      footer={
        <Button
          label="Join a class with a code"
          variant="tonal"
          icon="key-outline"
          onPress={() => navigation.navigate('Invitation')}
        />
      }
    >
      <View style={!hasClassrooms && styles.fill}>
        <EmptyState
          compact={hasClassrooms}
          illustration="invitation"
          title="Teach together"
          message="Share a class with a job-share partner, an assistant or a specialist."
        >
          {!hasClassrooms && <Button label="Create a class" onPress={() => navigation.navigate('NewClass')} />}
        </EmptyState>
      </View>
      {hasClassrooms && (
        <Section title="Choose a class">
          <ListGroup>
            {classrooms.map((classroom) => {
              const names = listMemberNames(getOtherMembers([classroom], teacher.id));
              return (
                <ListRow
                  key={classroom.id}
                  bold
                  icon={names ? 'people-outline' : 'person-add-outline'}
                  title={classroom.name}
                  subtitle={names ? `With ${names}` : 'Just you'}
                  onPress={() => onSelect(classroom.id)}
                />
              );
            })}
          </ListGroup>
        </Section>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
});
