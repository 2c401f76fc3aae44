import { millisecondsInSecond } from 'date-fns/constants';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { AppText } from '@/components/common/AppText';
import { useDesignTokens } from '@/context/AppearanceContext';
import { LIGHT_COLORS } from '@/theme/colors';
import { TYPOGRAPHY } from '@/theme/typography';

const SIZE = 30;
const STROKE_WIDTH = 2.5;
const CIRCLE = { cx: SIZE / 2, cy: SIZE / 2, r: (SIZE - STROKE_WIDTH) / 2, fill: 'none', strokeWidth: STROKE_WIDTH };
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE.r;

interface CountdownRingProps {
  durationSeconds: number;
  onEnd: () => void;
}

/** Counts down from mount. */
export function CountdownRing({ durationSeconds, onEnd }: CountdownRingProps): ReactNode {
  const { colors } = useDesignTokens();
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);
  const endCountdown = useEffectEvent(onEnd);

  useEffect(() => {
    const endTime = Date.now() + durationSeconds * millisecondsInSecond;
    const interval = setInterval(() => {
      const seconds = Math.round((endTime - Date.now()) / millisecondsInSecond);
      if (seconds > 0) setRemainingSeconds(seconds);
      else endCountdown();
    }, millisecondsInSecond);
    return () => clearInterval(interval);
  }, [durationSeconds]);

  return (
    <View aria-hidden style={styles.ring}>
      <Svg width={SIZE} height={SIZE} style={styles.arc}>
        <Circle {...CIRCLE} stroke={colors.inverseSurfaceRaised} />
        <Circle
          {...CIRCLE}
          stroke={LIGHT_COLORS.points}
          strokeLinecap="round"
          strokeDasharray={[(CIRCUMFERENCE * remainingSeconds) / durationSeconds, CIRCUMFERENCE]}
        />
      </Svg>
      <AppText color="onInverseSurface" fontSize={TYPOGRAPHY.caption.fontSize}>
        {remainingSeconds}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
