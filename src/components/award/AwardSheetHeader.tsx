import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { StudentPointsSummary } from '@/components/students/StudentPointsSummary';
import { useDesignTokens } from '@/context/AppearanceContext';
import { formatGroupName } from '@/domain/awards';
import { countCharacters } from '@/domain/text';
import type { Group, Student } from '@/domain/types';
import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';

const MAX_HEADLINE_LENGTH = 7;

interface AwardSheetHeaderProps {
  student: Student;
  group: Group | undefined;
}

/** The header of the award sheet for one student. */
export function AwardSheetHeader({ student, group }: AwardSheetHeaderProps): ReactNode {
  const { accents } = useDesignTokens();
  const isShortName = countCharacters(student.nickname) <= MAX_HEADLINE_LENGTH;

  return (
    <View style={styles.header}>
      <Avatar avatarId={student.avatarId} size={72} />
      <View style={styles.details}>
        <View style={styles.titles}>
          <AppText role="heading" aria-level={1} variant={isShortName ? 'headline' : 'title'}>
            {student.nickname}
          </AppText>
          {group && (
            <View style={styles.group}>
              <View style={[styles.dot, { backgroundColor: accents[group.colour].dot }]} />
              <AppText variant="caption" color="textSecondary" numberOfLines={1} style={styles.titles}>
                {formatGroupName(group)}
              </AppText>
            </View>
          )}
        </View>
        <StudentPointsSummary student={student} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.compact, paddingBottom: spacing.xs },
  details: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    // The totals move under a long nickname, which would otherwise break mid-word.
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingRight: spacing.xs,
  },
  titles: { flexShrink: 1 },
  group: { flexDirection: 'row', alignItems: 'center', gap: spacing.inner },
  dot: { width: 10, height: 10, borderRadius: radius.pill },
});
