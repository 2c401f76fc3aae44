import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { PointsLabel } from '@/components/common/PointsLabel';
import { Touchable } from '@/components/common/Touchable';
import { useDesignTokens } from '@/context/AppearanceContext';
import type { RankingEntry } from '@/domain/overallRanking';
import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';

import { describeEntry } from './describeEntry';

const DIGIT_WIDTH = 10;

interface RankingRowProps {
  entry: RankingEntry;
  /** The length of the longest rank, which keeps the avatars of all rows aligned. */
  rankDigitCount: number;
  isFirst: boolean;
  isLast: boolean;
  onPress: (entry: RankingEntry) => void;
}

/** Each row draws its own slice of the card, because a virtualised list has no element around its rows. */
export function RankingRow({ entry, rankDigitCount, isFirst, isLast, onPress }: RankingRowProps): ReactNode {
  const { colors, borderWidth, textScale } = useDesignTokens();
  const { rank, student, className } = entry;

  return (
    <Touchable
      aria-label={describeEntry(entry)}
      accessibilityHint="Opens the student’s report"
      onPress={() => onPress(entry)}
      style={[
        styles.row,
        { backgroundColor: colors.surface, borderColor: colors.border },
        { borderLeftWidth: borderWidth, borderRightWidth: borderWidth },
        isFirst && [styles.first, { borderTopWidth: borderWidth }],
        isLast && [styles.last, { borderBottomWidth: borderWidth }],
      ]}
    >
      <AppText
        color="textSecondary"
        align="center"
        style={{ minWidth: Math.max(rankDigitCount, 2) * DIGIT_WIDTH * textScale }}
      >
        {rank}
      </AppText>
      <Avatar avatarId={student.avatarId} />
      <View style={[styles.details, !isLast && styles.divided, { borderColor: colors.border }]}>
        <View style={styles.names}>
          <AppText bold>{student.nickname}</AppText>
          <AppText variant="caption" color="textSecondary">
            {className}
          </AppText>
        </View>
        <PointsLabel points={student.earnedPoints} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.compact, paddingLeft: spacing.md, outlineOffset: -3 },
  first: { borderTopLeftRadius: radius.lg, borderTopRightRadius: radius.lg },
  last: { borderBottomLeftRadius: radius.lg, borderBottomRightRadius: radius.lg },
  details: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 60,
    paddingVertical: spacing.sm,
    paddingRight: spacing.md,
  },
  divided: { borderBottomWidth: 1 },
  names: { flex: 1 },
});
