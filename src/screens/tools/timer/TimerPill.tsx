import { useNavigation, useNavigationState } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { IconButton } from '@/components/common/IconButton';
import { Touchable } from '@/components/common/Touchable';
import { useDesignTokens } from '@/context/AppearanceContext';
import { formatSeconds } from '@/domain/tools/clockFormat';
import { useKeepScreenAwake } from '@/hooks/useKeepScreenAwake';
import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';

import { useRemainingSeconds, useTimer } from './useTimer';
import { useTimerAlarm } from './useTimerAlarm';

function ActiveTimerRow(): ReactNode {
  const navigation = useNavigation();
  const { colors } = useDesignTokens();
  const insets = useSafeAreaInsets();
  const { timer, toggleTimer, resetTimer } = useTimer();
  const time = formatSeconds(useRemainingSeconds(timer));
  const isFinished = timer.status === 'finished';
  const isRunning = timer.status === 'running';
  const label = isFinished ? 'Time’s up!' : time;
  const color = isFinished ? 'onPoints' : 'onInverseSurface';

  return (
    // The screen above keeps its own bottom inset, which is blank, so the row overlaps that and nothing else.
    <View
      style={[
        styles.row,
        {
          marginTop: -insets.bottom,
          paddingBottom: Math.max(insets.bottom, spacing.inner),
          backgroundColor: colors.surface,
        },
      ]}
    >
      <View style={[styles.pill, { backgroundColor: colors[isFinished ? 'points' : 'inverseSurface'] }]}>
        <Touchable
          aria-label={`Open timer, ${label}`}
          onPress={() => navigation.navigate('Timer', undefined, { pop: true })}
          style={styles.link}
        >
          <Avatar avatarId="snail-6" size={34} />
          <AppText variant="title" color={color} maxFontSizeMultiplier={1.2}>
            {label}
          </AppText>
        </Touchable>
        {!isFinished && (
          <IconButton
            icon={isRunning ? 'pause' : 'play'}
            iconSize={20}
            label={isRunning ? 'Pause timer' : 'Resume timer'}
            color={color}
            onPress={toggleTimer}
          />
        )}
        {/* A running timer has no stop button, since a stray tap beside the screen's own buttons would lose it. */}
        {!isRunning && (
          <IconButton
            icon="close"
            iconSize={20}
            label={isFinished ? 'Dismiss timer' : 'Stop timer'}
            color={color}
            onPress={resetTimer}
          />
        )}
      </View>
    </View>
  );
}

/** Runs the timer behind every screen. Away from the Timer screen it shows it in a row of its own, which covers nothing. */
export function TimerPill(): ReactNode {
  const { timer } = useTimer();
  const isTimerScreenOpen = useNavigationState(({ routes, index }) => routes[index]?.name === 'Timer');
  useTimerAlarm();
  useKeepScreenAwake(timer.status === 'running');

  return timer.status === 'idle' || isTimerScreenOpen ? null : <ActiveTimerRow />;
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', paddingTop: spacing.inner },
  pill: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs, borderRadius: radius.pill },
  link: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.compact,
    paddingLeft: spacing.inner,
    paddingRight: spacing.sm,
    borderRadius: radius.pill,
  },
});
