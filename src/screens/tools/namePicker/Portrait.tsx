import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { css } from 'react-native-reanimated';

import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { KeyframeView } from '@/components/effects/KeyframeView';
import { useDesignTokens } from '@/context/AppearanceContext';
import { shuffleItems } from '@/domain/tools/random';
import type { Student } from '@/domain/types';
import { radius } from '@/theme/radius';

import { useHighlightColor } from '../common/useHighlightColor';

const SHUFFLE_INTERVAL_MS = 120;
const ENTRANCE_ANIMATION = {
  animationName: css.keyframes({
    from: { transform: [{ scale: 0.8 }] },
    '55%': { transform: [{ scale: 1.1 }] },
    to: { transform: [{ scale: 1 }] },
  }),
  animationDuration: 450,
  animationTimingFunction: 'ease-out',
} as const;

interface PortraitProps {
  diameter: number;
  students: Student[];
  isPicking: boolean;
  winner: Student | undefined;
}

function ShufflingAvatar({ students, size }: { students: Student[]; size: number }): ReactNode {
  const [shuffledStudents] = useState(() => shuffleItems(students, Math.random));
  const [frameIndex, setFrameIndex] = useState(0);
  const student = shuffledStudents[frameIndex % shuffledStudents.length];

  useEffect(() => {
    const interval = setInterval(() => setFrameIndex((index) => index + 1), SHUFFLE_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);

  return student && <Avatar avatarId={student.avatarId} size={size} />;
}

/** A question mark, then the class's creatures in quick succession, then the winner's. */
export function Portrait({ diameter, students, isPicking, winner }: PortraitProps): ReactNode {
  const { colors, reducedMotion } = useDesignTokens();
  const highlightColor = useHighlightColor();
  const borderWidth = diameter * 0.035;
  const avatarSize = diameter - 2 * borderWidth;

  return (
    <KeyframeView
      aria-hidden
      style={[
        styles.frame,
        {
          width: diameter,
          height: diameter,
          borderWidth,
          borderColor: highlightColor,
          backgroundColor: colors.inverseSurfaceRaised,
        },
        winner && !reducedMotion && ENTRANCE_ANIMATION,
      ]}
    >
      {isPicking && <ShufflingAvatar students={students} size={avatarSize} />}
      {winner && <Avatar avatarId={winner.avatarId} size={avatarSize} />}
      {!isPicking && !winner && (
        <AppText bold fontSize={diameter * 0.55} style={{ color: highlightColor }}>
          ?
        </AppText>
      )}
    </KeyframeView>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
