import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/common/EmptyState';
import { Confetti } from '@/components/effects/Confetti';
import { GoalCelebration } from '@/components/goal/GoalCelebration';
import { useDesignTokens } from '@/context/AppearanceContext';
import type { Size } from '@/domain/geometry';
import { computeFrameLayout } from '@/domain/present/frameLayout';
import { hasActiveStudents } from '@/domain/students';
import { useFullScreen } from '@/hooks/useFullScreen';
import { useKeepScreenAwake } from '@/hooks/useKeepScreenAwake';
import type { ClassroomScreenProps } from '@/navigation/routes';
import { spacing } from '@/theme/spacing';

import { PresentBoard } from './PresentBoard';
import { PresentControls } from './PresentControls';
import { PresentHeader } from './PresentHeader';
import { CONFETTI_DURATION_MS, MAX_EMPHASISED_TILE_COUNT } from './PresentTile';
import { Treeline } from './Treeline';
import { useCelebration } from './useCelebration';
import { usePresentOptions } from './usePresentOptions';

const CONFETTI_POSITIONS = ['18%', '50%', '82%'] as const;

export function PresentScreen({ classroom, route, navigation }: ClassroomScreenProps<'Present'>): ReactNode {
  const { colors, isDark } = useDesignTokens();
  const insets = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  // A running timer takes a strip of the window.
  const [measuredSize, setMeasuredSize] = useState<Size | null>(null);
  const options = usePresentOptions({ route, navigation });
  const celebration = useCelebration(classroom);
  const isFocused = useIsFocused();
  useKeepScreenAwake(isFocused);
  useFullScreen(isFocused);

  const { width, height } = measuredSize ?? windowSize;
  const frame = computeFrameLayout({
    width: width - insets.left - insets.right,
    height: height - insets.top - insets.bottom,
  });
  const { layout, sort, totalsMode } = options;

  return (
    <View
      onLayout={({ nativeEvent }) => setMeasuredSize(nativeEvent.layout)}
      style={[
        styles.screen,
        { backgroundColor: isDark ? colors.background : colors.primaryContainer },
        { paddingTop: insets.top, paddingBottom: insets.bottom },
        { paddingLeft: insets.left + frame.padding, paddingRight: insets.right + frame.padding },
      ]}
    >
      <Treeline width={width} height={frame.footerHeight + insets.bottom} />
      {!hasActiveStudents(classroom) ? (
        <View style={{ height: frame.headerHeight + frame.boardSize.height }}>
          <EmptyState
            compact={frame.scale < 0.75}
            illustration="emptyStudents"
            title="Nobody here yet"
            message="Add students to this class, and they will appear here."
          />
        </View>
      ) : (
        <>
          <PresentHeader classroom={classroom} frame={frame} totalsMode={totalsMode} celebration={celebration} />
          <View style={frame.boardSize}>
            <PresentBoard
              classroom={classroom}
              size={frame.boardSize}
              layout={layout}
              sort={sort}
              totalsMode={totalsMode}
              celebration={celebration}
            />
            {celebration &&
              celebration.students.length > MAX_EMPHASISED_TILE_COUNT &&
              CONFETTI_POSITIONS.map((x) => (
                <Confetti
                  key={`${celebration.batchId}:${x}`}
                  x={x}
                  radius={340 * frame.scale}
                  durationMs={CONFETTI_DURATION_MS}
                />
              ))}
          </View>
        </>
      )}
      <GoalCelebration classroom={classroom} />
      <View style={styles.footer}>
        <PresentControls options={options} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  footer: { flex: 1, justifyContent: 'flex-end', paddingBottom: spacing.sm },
});
