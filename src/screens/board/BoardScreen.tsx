import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GoalCelebration } from '@/components/goal/GoalCelebration';
import { useDesignTokens } from '@/context/AppearanceContext';
import { NOT_YET_AWARDED_FILTER_ID, parseBoardFilter } from '@/domain/boardFilter';
import { hasActiveStudents } from '@/domain/students';
import { useBoardPreferences } from '@/hooks/useBoardPreferences';
import type { ClassroomScreenProps } from '@/navigation/routes';
import { spacing } from '@/theme/spacing';

import { ActionBar } from './bars/ActionBar';
import { BoardHeader } from './bars/BoardHeader';
import { BoardSnackbar } from './bars/BoardSnackbar';
import { FilterChips } from './bars/FilterChips';
import { StatusStrip } from './bars/StatusStrip';
import { EmptyBoard } from './EmptyBoard';
import { useBoardKeys } from './keyboard/useBoardKeys';
import { BoardModals } from './sheets/BoardModals';
import { SidePanel } from './SidePanel';
import { TileArea, type TileAreaHandle } from './tiles/TileArea';
import { useBoardController } from './useBoardController';
import { useBoardLayout } from './useBoardLayout';
import { useVisibleStudents } from './useVisibleStudents';

export function BoardScreen({ classroom, route, navigation }: ClassroomScreenProps<'Board'>): ReactNode {
  const { colors } = useDesignTokens();
  const insets = useSafeAreaInsets();
  const tileAreaRef = useRef<TileAreaHandle>(null);
  const board = useBoardController(classroom, (award) => tileAreaRef.current?.playAwardEffect(award));
  const { studentOrder, isProjecting } = useBoardPreferences(classroom.id);
  const layout = useBoardLayout(isProjecting);

  const offersNotYetAwarded = !(layout.isWide && isProjecting) && board.mode.type !== 'attendance';
  const isFilterHidden = route.params.filter === NOT_YET_AWARDED_FILTER_ID && !offersNotYetAwarded;
  const filter = parseBoardFilter(isFilterHidden ? undefined : route.params.filter, classroom.groups);
  const { visibleStudents, refreshOrder } = useVisibleStudents(classroom, filter, studentOrder);
  const typedText = useBoardKeys(board, visibleStudents);

  function changeFilter(filterId: string | undefined): void {
    navigation.setParams({ filter: filterId });
    refreshOrder();
  }

  if (!hasActiveStudents(classroom)) {
    return (
      <>
        <EmptyBoard board={board} layout={layout} />
        <BoardModals board={board} />
      </>
    );
  }

  const strip = <StatusStrip board={board} layout={layout} visibleStudents={visibleStudents} typedText={typedText} />;

  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <View style={[styles.fill, { paddingTop: Math.max(insets.top, layout.isWide ? spacing.lg : spacing.sm) }]}>
        <View style={[styles.fill, { marginLeft: insets.left, marginRight: layout.hasSidePanel ? 0 : insets.right }]}>
          <View style={[styles.top, layout.isWide && styles.wideTop, { paddingHorizontal: layout.pagePadding }]}>
            <BoardHeader board={board} layout={layout} inlineStrip={layout.hasInlineStrip && strip} />
            {!layout.hasInlineStrip && strip}
          </View>
          <FilterChips
            classroom={classroom}
            layout={layout}
            filter={filter}
            offersNotYetAwarded={offersNotYetAwarded}
            onChange={changeFilter}
          />
          <TileArea ref={tileAreaRef} board={board} layout={layout} filter={filter} students={visibleStudents} />
          <BoardSnackbar board={board} layout={layout} />
        </View>
        <ActionBar board={board} layout={layout} filter={filter} />
      </View>
      {layout.hasSidePanel && <SidePanel board={board} hasGoalCard={layout.hasGoalCard} />}
      <GoalCelebration classroom={classroom} />
      <BoardModals board={board} />
    </View>
  );
}

const styles = StyleSheet.create({
  // Clips confetti, which would otherwise make a web page scroll sideways.
  screen: { flex: 1, flexDirection: 'row', overflow: 'hidden' },
  fill: { flex: 1 },
  top: { paddingBottom: spacing.xs },
  wideTop: { gap: spacing.sm, paddingBottom: spacing.sm },
});
