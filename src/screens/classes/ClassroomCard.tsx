import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { AvatarStack } from '@/components/common/AvatarStack';
import { Card } from '@/components/common/Card';
import { Illustration } from '@/components/common/Illustration';
import { PointsLabel } from '@/components/common/PointsLabel';
import { Tag } from '@/components/common/Tag';
import { useDesignTokens } from '@/context/AppearanceContext';
import { formatCount } from '@/domain/formatCount';
import { getGoalIllustration } from '@/domain/goal';
import { isOwner } from '@/domain/membership';
import { getTotalEarnedPoints } from '@/domain/points';
import type { Classroom } from '@/domain/types';
import { useTeacher } from '@/hooks/useTeacher';
import type { AccentName } from '@/theme/accents';
import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';

/** Below this width, the card has room for one avatar fewer. */
const ROOMY_WIDTH = 350;
/** From this text size, the picture goes under the text. */
const STACKED_TEXT_SCALE = 1.4;
const MAX_SHORT_NAME_LENGTH = 12;

interface ClassroomCardProps {
  classroom: Classroom;
  accent: AccentName;
  width: number;
}

function describeSharing(classroom: Classroom, teacherId: string): string | undefined {
  if (!isOwner(classroom, teacherId)) return 'You co-teach';
  const coteachers = classroom.members.filter((member) => member.teacherId !== teacherId);
  if (coteachers.length > 1) return `With ${coteachers.length} co-teachers`;
  return coteachers[0] && `With ${coteachers[0].displayName}`;
}

/** Memoised, so that an award renders only the card of its own class. */
export const ClassroomCard = memo(function ClassroomCard({ classroom, accent, width }: ClassroomCardProps): ReactNode {
  const navigation = useNavigation();
  const { accents, textScale } = useDesignTokens();
  const students = classroom.students.filter((student) => !student.archived);
  const studentCount = students.length === 0 ? 'No students yet' : formatCount(students.length, 'student');
  const points = getTotalEarnedPoints(classroom);
  const sharing = describeSharing(classroom, useTeacher().id);

  return (
    <Card
      aria-label={[classroom.name, studentCount, formatCount(points, 'point'), sharing].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Board', { classId: classroom.id })}
      style={[styles.card, textScale < STACKED_TEXT_SCALE && styles.row]}
    >
      <View style={styles.details}>
        <AppText variant={classroom.name.length > MAX_SHORT_NAME_LENGTH ? 'title' : 'headline'} style={styles.name}>
          {classroom.name}
        </AppText>
        <AppText color="textSecondary">{studentCount}</AppText>
        {sharing && <Tag icon="people-outline" label={sharing} />}
        <View style={styles.avatars}>
          <AvatarStack showRemainder students={students} maxCount={width < ROOMY_WIDTH ? 3 : 4} />
        </View>
      </View>
      <View style={[styles.picture, { backgroundColor: accents[accent].tint }]}>
        <Illustration name={getGoalIllustration(classroom.goal)} width={108} />
        <PointsLabel points={points} variant={points < 10_000 ? 'title' : 'label'} fill="surface" />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.sm, minHeight: 178, padding: spacing.sm },
  row: { flexDirection: 'row' },
  details: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'flex-start',
    gap: spacing.xs,
    padding: spacing.sm,
    paddingRight: 0,
  },
  name: { alignSelf: 'stretch', marginTop: -spacing.xs },
  avatars: { flexGrow: 1, justifyContent: 'flex-end', paddingTop: spacing.xs },
  picture: {
    minWidth: 132,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radius.md,
  },
});
