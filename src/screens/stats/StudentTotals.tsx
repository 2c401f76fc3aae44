import { chunk, orderBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { Grid } from '@/components/common/Grid';
import { Icon } from '@/components/common/Icon';
import { ListGroup } from '@/components/common/ListGroup';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Touchable } from '@/components/common/Touchable';
import { formatCount } from '@/domain/formatCount';
import type { StudentTotal } from '@/domain/stats';
import { spacing } from '@/theme/spacing';

interface StudentTotalsProps {
  totals: StudentTotal[];
  columnCount: number;
  onSelect: (studentId: string) => void;
}

export function StudentTotals({ totals, columnCount, onSelect }: StudentTotalsProps): ReactNode {
  const maxPoints = Math.max(1, ...totals.map(({ points }) => points));
  const columns = chunk(orderBy(totals, ['points'], ['desc']), Math.ceil(totals.length / columnCount));

  return (
    <Grid columnCount={columnCount}>
      {columns.map((column, columnIndex) => (
        <ListGroup key={columnIndex} dividerInset={68}>
          {column.map(({ student, points }) => (
            <Touchable
              key={student.id}
              aria-label={`${student.nickname}, ${formatCount(points, 'point')}, open report`}
              onPress={() => onSelect(student.id)}
              style={styles.row}
            >
              <Avatar avatarId={student.avatarId} />
              <View style={styles.details}>
                <View style={styles.figures}>
                  <AppText bold style={styles.nickname}>
                    {student.nickname}
                  </AppText>
                  <AppText>{points}</AppText>
                </View>
                <ProgressBar fraction={points / maxPoints} height={6} />
              </View>
              <Icon name="chevron-forward" size={18} color="outline" />
            </Touchable>
          ))}
        </ListGroup>
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.compact,
    minHeight: 60,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    outlineOffset: -3,
  },
  details: { flex: 1, gap: spacing.xs },
  figures: { flexDirection: 'row', gap: spacing.sm },
  nickname: { flex: 1 },
});
