import { sumBy } from 'es-toolkit';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { PointsLabel } from '@/components/common/PointsLabel';
import { useDesignTokens } from '@/context/AppearanceContext';
import { formatGroupName } from '@/domain/awards';
import { formatCount } from '@/domain/formatCount';
import type { Group, Student } from '@/domain/types';
import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';

export const GROUP_PANEL_PADDING = spacing.md;

interface GroupPanelProps extends PropsWithChildren {
  group: Group;
  students: Student[];
  absentStudentIds: Set<string>;
}

function describeAttendance(students: Student[], absentStudentIds: Set<string>): string {
  if (students.length === 0) return 'No students yet';
  const absentCount = students.filter(({ id }) => absentStudentIds.has(id)).length;
  return `${formatCount(students.length, 'student')}, ${absentCount === 0 ? 'all here' : `${absentCount} away`}`;
}

/** Frames the tiles of one table group, under its name and its earned points. */
export function GroupPanel({ group, students, absentStudentIds, children }: GroupPanelProps): ReactNode {
  const { colors, accents } = useDesignTokens();
  const { strong, tint } = accents[group.colour];

  return (
    <View style={[styles.panel, { backgroundColor: tint }]}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText role="heading" aria-level={2} variant="title" numberOfLines={1}>
            {formatGroupName(group)}
          </AppText>
          <AppText variant="caption" numberOfLines={1} style={{ color: strong }}>
            {describeAttendance(students, absentStudentIds)}
          </AppText>
        </View>
        <View style={[styles.total, { backgroundColor: colors.surface }]}>
          <PointsLabel points={sumBy(students, (student) => student.earnedPoints)} variant="title" />
          <AppText variant="caption" color="textSecondary">
            earned
          </AppText>
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md, padding: GROUP_PANEL_PADDING, borderRadius: radius.xl },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.xs },
  titles: { flex: 1 },
  total: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 36,
    paddingLeft: spacing.sm,
    paddingRight: spacing.compact,
    borderRadius: radius.pill,
  },
});
