import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { FittedText } from '@/components/common/FittedText';
import { Illustration } from '@/components/common/Illustration';
import { ProgressBar } from '@/components/common/ProgressBar';
import { getGoalFraction, getGoalIllustration, isGoalReached } from '@/domain/goal';
import { fitText } from '@/domain/textFit';
import type { Goal } from '@/domain/types';

interface GoalProgressProps {
  goal: Goal;
  width: number;
  scale: number;
}

export function GoalProgress({ goal, width, scale }: GoalProgressProps): ReactNode {
  const { name, progressPoints, targetPoints } = goal;
  const pictureSize = width * 0.28;
  const gap = width * 0.03;
  const textWidth = width - pictureSize - gap;
  const remainder = ` of ${targetPoints} · ${isGoalReached(goal) ? 'We did it!' : `${targetPoints - progressPoints} to go`}`;
  const { fontSize } = fitText(`${progressPoints}${remainder}`, { width: textWidth, height: 26 * scale }, 22 * scale);

  return (
    <View style={[styles.goal, { width, gap }]}>
      <Illustration name={getGoalIllustration(goal)} width={pictureSize} />
      <View style={{ width: textWidth, gap: 6 * scale }}>
        <FittedText text={name} box={{ width: textWidth, height: 44 * scale }} maxFontSize={28 * scale} />
        <ProgressBar fraction={getGoalFraction(goal)} height={16 * scale} trackColor="surfaceRaised" />
        <AppText color="textSecondary" fontSize={fontSize}>
          <AppText color="primary" fontSize={fontSize}>
            {progressPoints}
          </AppText>
          {remainder}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  goal: { flexDirection: 'row', alignItems: 'center' },
});
