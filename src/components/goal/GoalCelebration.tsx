import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { css } from 'react-native-reanimated';

import { AppText } from '@/components/common/AppText';
import { Illustration } from '@/components/common/Illustration';
import { Confetti } from '@/components/effects/Confetti';
import { KeyframeView } from '@/components/effects/KeyframeView';
import { useDesignTokens } from '@/context/AppearanceContext';
import { formatCount } from '@/domain/formatCount';
import { isGoalReached } from '@/domain/goal';
import type { Classroom } from '@/domain/types';
import { useStoredValue } from '@/hooks/useStoredValue';
import { announceMessage } from '@/services/screenReader';
import { radius } from '@/theme/radius';
import { shadows } from '@/theme/shadows';
import { spacing } from '@/theme/spacing';

const DURATION_MS = 4000;

const CARD_KEYFRAMES = css.keyframes({
  from: { opacity: 0, transform: [{ scale: 0.6 }] },
  '8%': { opacity: 1, transform: [{ scale: 1.06 }] },
  '13%': { opacity: 1, transform: [{ scale: 1 }] },
  '92%': { opacity: 1, transform: [{ scale: 1 }] },
  to: { opacity: 0, transform: [{ scale: 0.94 }] },
});

/** Shown once per device when the goal is reached. It takes no touches, so awarding can go on beneath it. */
export function GoalCelebration({ classroom }: { classroom: Classroom }): ReactNode {
  const { colors, reducedMotion, reducedStimulation } = useDesignTokens();
  const isFocused = useIsFocused();
  const [celebratedKey, setCelebratedKey] = useStoredValue(`board.celebratedGoal.${classroom.id}`, '');
  const { goal } = classroom;
  const reachedKey = goal && isGoalReached(goal) ? `${Date.parse(goal.startedAt)}:${goal.targetPoints}` : '';
  const isPending = isFocused && reachedKey !== celebratedKey;

  useEffect(() => {
    if (!isPending) return undefined;
    if (reachedKey) announceMessage('The class goal has been reached');
    // An empty key is stored too, so that a goal reached by mistake and undone is celebrated when it is really reached.
    const timeout = setTimeout(() => setCelebratedKey(reachedKey), reachedKey ? DURATION_MS : 0);
    return () => clearTimeout(timeout);
  }, [isPending, reachedKey, setCelebratedKey]);

  if (!goal || !reachedKey || !isPending) return null;
  const isAnimated = !reducedMotion && !reducedStimulation;

  return (
    <View style={styles.overlay}>
      <KeyframeView
        style={[
          styles.card,
          { backgroundColor: colors.inverseSurface },
          isAnimated && { animationName: CARD_KEYFRAMES, animationDuration: DURATION_MS, animationFillMode: 'both' },
        ]}
      >
        <Illustration name="goalStage5" width={168} />
        <AppText variant="display" color="onInverseSurface" align="center">
          We did it!
        </AppText>
        <AppText variant="title" color="onInverseSurface" align="center">
          {goal.name}
        </AppText>
        <AppText color="onInverseSurfaceSecondary" align="center">
          {`${formatCount(goal.targetPoints, 'point')}, earned together`}
        </AppText>
      </KeyframeView>
      <Confetti y="34%" radius={240} durationMs={1600} delayMs={200} />
      <Confetti y="28%" radius={300} durationMs={1800} delayMs={1300} />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  card: {
    alignItems: 'center',
    gap: spacing.xs,
    width: 300,
    padding: spacing.lg,
    borderRadius: radius.xl,
    boxShadow: shadows.floating,
  },
});
