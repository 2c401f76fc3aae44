import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { PointsLabel } from '@/components/common/PointsLabel';
import { getCatalogueIcon } from '@/constants/icons';
import { useDesignTokens } from '@/context/AppearanceContext';
import { formatCount } from '@/domain/formatCount';
import { canAfford, getShortfall } from '@/domain/rewards';
import type { Reward, Student } from '@/domain/types';
import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';

interface RewardCardProps {
  reward: Reward;
  students: Student[];
  /** The one student who is choosing a reward, if there is one. */
  student?: Student;
  action: 'Redeem' | 'Edit';
  onPress: () => void;
}

function describeAffordability({ reward, students, student }: RewardCardProps): string {
  if (student) {
    return canAfford(student, reward) ? 'Has enough points' : `${getShortfall(student, reward)} more to go`;
  }
  const count = students.filter((candidate) => canAfford(candidate, reward)).length;
  return count === 0 ? 'Nobody has enough yet' : `${count} can afford this`;
}

export function RewardCard(props: RewardCardProps): ReactNode {
  const { reward, student, action, onPress } = props;
  const { accents } = useDesignTokens();
  const { name: iconName, accent } = getCatalogueIcon(reward.icon);
  const isEmphasised = action === 'Redeem' && (!student || canAfford(student, reward));

  return (
    <Card style={styles.card}>
      <View style={[styles.picture, { backgroundColor: accents[accent].tint }]}>
        <Icon name={iconName} size={38} accent={accent} />
        <PointsLabel points={reward.cost} variant={reward.cost < 100 ? 'title' : 'label'} fill="surface" />
      </View>
      <View style={styles.text}>
        <AppText variant="label">{reward.name}</AppText>
        <AppText variant="caption" color="textSecondary">
          {describeAffordability(props)}
        </AppText>
      </View>
      <Button
        small
        variant={isEmphasised ? 'tonal' : 'outline'}
        label={action}
        aria-label={`${action} ${reward.name}, ${formatCount(reward.cost, 'point')}`}
        onPress={onPress}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.sm, padding: spacing.sm },
  picture: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 76,
    paddingHorizontal: spacing.compact,
    borderRadius: radius.md,
  },
  text: { flexGrow: 1, gap: 2, paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
});
