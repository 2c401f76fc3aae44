import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { FittedText } from '@/components/common/FittedText';
import { Icon } from '@/components/common/Icon';
import { Illustration } from '@/components/common/Illustration';
import { useDesignTokens } from '@/context/AppearanceContext';
import { getTotalEarnedPoints } from '@/domain/points';
import type { Celebration } from '@/domain/present/celebrations';
import type { FrameLayout } from '@/domain/present/frameLayout';
import type { TotalsMode } from '@/domain/present/totals';
import type { Classroom } from '@/domain/types';
import { radius } from '@/theme/radius';

import { CelebrationBanner } from './CelebrationBanner';
import { GoalProgress } from './GoalProgress';

interface PresentHeaderProps {
  classroom: Classroom;
  frame: FrameLayout;
  totalsMode: TotalsMode;
  celebration: Celebration | null;
}

function ClassTotal({ points, fontSize }: { points: number; fontSize: number }): ReactNode {
  return (
    <View style={[styles.row, { gap: fontSize * 0.3 }]}>
      <Illustration name="point" width={fontSize * 1.15} />
      <AppText color="textSecondary" fontSize={fontSize}>
        <AppText fontSize={fontSize}>{points}</AppText>
        {points === 1 ? ' point together' : ' points together'}
      </AppText>
    </View>
  );
}

function BalanceLabel({ fontSize }: { fontSize: number }): ReactNode {
  const { colors } = useDesignTokens();
  const padding = { gap: fontSize * 0.3, paddingHorizontal: fontSize * 0.6, paddingVertical: fontSize * 0.15 };

  return (
    <View style={[styles.row, styles.label, padding, { backgroundColor: colors.points }]}>
      <Icon name="gift" size={fontSize} color="onPoints" />
      <AppText bold color="onPoints" fontSize={fontSize}>
        Points to spend
      </AppText>
    </View>
  );
}

export function PresentHeader({ classroom, frame, totalsMode, celebration }: PresentHeaderProps): ReactNode {
  const { scale, isNarrow, headerHeight, boardSize } = frame;
  const { goal } = classroom;
  const sideWidth = boardSize.width * (isNarrow ? 0.49 : 0.3);
  const titleWidth = isNarrow && !goal ? boardSize.width : sideWidth;
  const captionSize = (isNarrow ? 25 : 28) * scale;
  const isCovered = isNarrow && celebration !== null;

  return (
    <View style={{ width: boardSize.width, height: headerHeight }}>
      <View style={[styles.row, styles.sides, isCovered && styles.covered]}>
        <View>
          <FittedText
            role="heading"
            aria-level={1}
            text={classroom.name}
            box={{ width: titleWidth, height: 72 * scale }}
            maxFontSize={64 * scale}
          />
          {totalsMode === 'balance' ? (
            <BalanceLabel fontSize={captionSize} />
          ) : (
            <ClassTotal points={getTotalEarnedPoints(classroom)} fontSize={captionSize} />
          )}
        </View>
        {goal && <GoalProgress goal={goal} width={Math.min(sideWidth, 450 * scale)} scale={scale} />}
      </View>
      <View role="status" aria-live="polite" style={[StyleSheet.absoluteFill, styles.celebration]}>
        {celebration && (
          <CelebrationBanner
            key={celebration.batchId}
            celebration={celebration}
            width={isNarrow ? boardSize.width : Math.min(boardSize.width * 0.37, 560 * scale)}
            height={(isNarrow ? 120 : 104) * scale}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  sides: { flex: 1, justifyContent: 'space-between' },
  covered: { opacity: 0 },
  label: { alignSelf: 'flex-start', borderRadius: radius.pill },
  celebration: { alignItems: 'center', justifyContent: 'center' },
});
