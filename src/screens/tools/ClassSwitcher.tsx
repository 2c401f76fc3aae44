import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { AvatarStack } from '@/components/common/AvatarStack';
import { Card } from '@/components/common/Card';
import { CheckMark } from '@/components/common/CheckMark';
import { Icon } from '@/components/common/Icon';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { Sheet } from '@/components/common/Sheet';
import { formatCount } from '@/domain/formatCount';
import { getActiveStudents } from '@/domain/students';
import type { Classroom } from '@/domain/types';
import { useClassrooms } from '@/hooks/useClassrooms';
import { radius } from '@/theme/radius';
import { MIN_TARGET_SIZE, spacing } from '@/theme/spacing';

interface ClassSwitcherProps {
  classroom: Classroom;
  onSelect: (classId: string) => void;
}

export function ClassSwitcher({ classroom, onSelect }: ClassSwitcherProps): ReactNode {
  const classrooms = useClassrooms();
  const [isOpen, setIsOpen] = useState(false);

  function selectClassroom(classId: string): void {
    setIsOpen(false);
    onSelect(classId);
  }

  return (
    <>
      <Card aria-label={`${classroom.name}, change class`} onPress={() => setIsOpen(true)} style={styles.button}>
        <AvatarStack students={getActiveStudents(classroom)} maxCount={2} size={32} />
        <AppText variant="label" numberOfLines={1} style={styles.name}>
          {classroom.name}
        </AppText>
        <Icon name="chevron-down" size={18} color="textSecondary" />
      </Card>
      {isOpen && (
        <Sheet title="Choose a class" subtitle="The tools use its students and lists" onClose={() => setIsOpen(false)}>
          <ListGroup role="radiogroup" aria-label="Class" dividerInset={spacing.md}>
            {classrooms.map((option) => (
              <ListRow
                key={option.id}
                bold
                role="radio"
                aria-checked={option.id === classroom.id}
                title={option.name}
                subtitle={formatCount(getActiveStudents(option).length, 'student')}
                trailing={<CheckMark checked={option.id === classroom.id} />}
                onPress={() => selectClassroom(option.id)}
              />
            ))}
          </ListGroup>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TARGET_SIZE,
    paddingVertical: 0,
    paddingLeft: spacing.inner,
    paddingRight: spacing.compact,
    borderRadius: radius.pill,
  },
  name: { flexShrink: 1 },
});
