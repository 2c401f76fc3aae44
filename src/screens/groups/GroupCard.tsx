import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { AvatarStack } from '@/components/common/AvatarStack';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { useDesignTokens } from '@/context/AppearanceContext';
import { formatCount } from '@/domain/formatCount';
import type { GroupColour, Student } from '@/domain/types';
import { spacing } from '@/theme/spacing';

/** Applies to a card that opens, since its form lists every student. */
const MAX_NAME_LINE_COUNT = 3;

interface GroupCardProps {
  name: string;
  colour?: GroupColour;
  students: Student[];
  onPress?: () => void;
}

export function GroupCard({ name, colour, students, onPress }: GroupCardProps): ReactNode {
  const { textScale } = useDesignTokens();
  const studentCount = formatCount(students.length, 'student');

  return (
    <Card aria-label={onPress && `${name}, ${studentCount}`} onPress={onPress} style={styles.card}>
      <View style={styles.header}>
        <IconTile name={colour ? 'people' : 'person-outline'} accent={colour} />
        <View style={styles.titles}>
          <AppText variant="label">{name}</AppText>
          <AppText variant="caption" color="textSecondary">
            {studentCount}
          </AppText>
        </View>
        {textScale < 1.4 && <AvatarStack showRemainder students={students} maxCount={3} size={34} />}
        {onPress && <Icon name="chevron-forward" size={18} color="outline" />}
      </View>
      <AppText variant="caption" color="textSecondary" numberOfLines={onPress && MAX_NAME_LINE_COUNT}>
        {students.map((student) => student.nickname).join(', ') || 'Tap to choose who sits here'}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: { flex: 1, marginLeft: spacing.xs },
});
