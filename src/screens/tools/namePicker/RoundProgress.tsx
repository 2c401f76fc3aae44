import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { AvatarStack } from '@/components/common/AvatarStack';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { ProgressBar } from '@/components/common/ProgressBar';
import type { Student } from '@/domain/types';
import { spacing } from '@/theme/spacing';

interface RoundProgressProps {
  pickedStudents: Student[];
  presentCount: number;
  onReset: () => void;
}

export function RoundProgress({ pickedStudents, presentCount, onReset }: RoundProgressProps): ReactNode {
  const pickedCount = pickedStudents.length;

  return (
    <>
      <Card style={styles.card}>
        {pickedCount > 0 && <AvatarStack students={pickedStudents} maxCount={3} size={32} />}
        <View style={styles.progress}>
          <AppText bold>{`${pickedCount} of ${presentCount} picked`}</AppText>
          <ProgressBar fraction={pickedCount / presentCount} height={6} />
        </View>
        <Button variant="link" label="Reset" disabled={pickedCount === 0} onPress={onReset} />
      </Card>
      <AppText variant="caption" color="textSecondary" align="center">
        {pickedCount === presentCount
          ? 'Everyone has had a turn. A new round is next.'
          : 'No repeats until everyone here has had a turn.'}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.compact, paddingVertical: spacing.compact },
  progress: { flex: 1, gap: spacing.xs },
});
