import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { PointsLabel } from '@/components/common/PointsLabel';
import { useDesignTokens } from '@/context/AppearanceContext';
import { getBalance } from '@/domain/points';
import type { Student } from '@/domain/types';
import { spacing } from '@/theme/spacing';

/** A student's balance beside their earned points. */
export function StudentPointsSummary({ student }: { student: Student }): ReactNode {
  const { colors } = useDesignTokens();
  const balance = getBalance(student);

  return (
    <View accessible role="group" aria-label={`Balance ${balance}, earned ${student.earnedPoints}`} style={styles.row}>
      <View style={styles.figure}>
        <PointsLabel points={balance} variant="title" />
        <AppText variant="caption" color="textSecondary">
          Balance
        </AppText>
      </View>
      <View style={[styles.divider, { backgroundColor: colors.border }]} />
      <View style={styles.figure}>
        <AppText variant="title">{student.earnedPoints}</AppText>
        <AppText variant="caption" color="textSecondary">
          Earned
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.compact },
  figure: { alignItems: 'center' },
  divider: { width: 1, height: 36 },
});
