import { useNavigation } from '@react-navigation/native';
import { clamp } from 'es-toolkit';
import { useImperativeHandle, useLayoutEffect, useRef, type ReactNode, type Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useSnackbarHeight } from '@/components/award/SnackbarSurface';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { TileGrid } from '@/components/students/TileGrid';
import { MAX_STUDENTS_PER_CLASSROOM } from '@/constants/limits';
import { useDesignTokens } from '@/context/AppearanceContext';
import type { BoardFilter } from '@/domain/boardFilter';
import type { Student } from '@/domain/types';
import type { GivenAward } from '@/hooks/useAwardPoints';
import { spacing } from '@/theme/spacing';
import { TILE_GAP } from '@/theme/tiles';

import type { BoardController } from '../useBoardController';
import type { BoardLayout } from '../useBoardLayout';
import { AddStudentsTile } from './AddStudentsTile';
import { AwardEffect, type ActiveEffect } from './AwardEffect';
import { BoardTiles } from './BoardTiles';
import { GROUP_PANEL_PADDING, GroupPanel } from './GroupPanel';
import { useAwardEffects } from './useAwardEffects';
import { useBoardTileLayout } from './useBoardTileLayout';

export interface TileAreaHandle {
  playAwardEffect: (award: GivenAward) => void;
}

interface TileAreaProps {
  ref: Ref<TileAreaHandle>;
  board: BoardController;
  layout: BoardLayout;
  filter: BoardFilter;
  students: Student[];
}

/** The scrolling tiles, and over them the award effects, which the scroll view would clip. */
export function TileArea({ ref, board, layout, filter, students }: TileAreaProps): ReactNode {
  const navigation = useNavigation();
  const { reducedMotion, reducedStimulation } = useDesignTokens();
  const snackbarHeight = useSnackbarHeight();
  const scrollViewRef = useRef<ScrollView>(null);
  const measurementsRef = useRef({ gridTop: 0, scrollOffset: 0, viewportHeight: 0 });
  const [effects, addEffect] = useAwardEffects();

  const classId = board.classroom.id;
  const gridInset = filter.type === 'group' ? GROUP_PANEL_PADDING : 0;
  const tileLayout = useBoardTileLayout({ layout, gridInset, studentCount: students.length });
  const canAddStudents =
    filter.type === 'all' && board.mode.type === 'default' && students.length < MAX_STUDENTS_PER_CLASSROOM;

  function getEffectKind(studentCount: number): ActiveEffect['kind'] {
    if (reducedMotion || reducedStimulation) return 'tint';
    if (board.mode.type === 'quickAward') return 'quick';
    return studentCount === 1 ? 'individual' : 'batch';
  }

  /** Returns the top centre of one student's tile, or the centre of the area for several students. */
  function getEffectPosition(studentIds: string[]): { x: number; y: number } {
    const { gridTop, scrollOffset, viewportHeight } = measurementsRef.current;
    const { columnCount, width, height } = tileLayout;
    const index = students.findIndex(({ id }) => id === studentIds[0]);
    if (studentIds.length > 1 || index === -1) {
      const gridHeight = Math.ceil(students.length / columnCount) * (height + TILE_GAP);
      return { x: layout.pagePadding + layout.columnWidth / 2, y: Math.min(viewportHeight, gridTop + gridHeight) / 2 };
    }
    const x = layout.pagePadding + gridInset + (index % columnCount) * (width + TILE_GAP) + width / 2;
    const y = gridTop + Math.floor(index / columnCount) * (height + TILE_GAP) - scrollOffset;
    return { x, y: clamp(board.mode.type === 'quickAward' ? y + height / 2 : y, 0, viewportHeight) };
  }

  useImperativeHandle(ref, () => ({
    playAwardEffect({ batchId, behaviour, recipients }) {
      const studentIds = recipients.students.map(({ id }) => id);
      const kind = getEffectKind(studentIds.length);
      addEffect({ batchId, kind, studentIds, points: behaviour.points, ...getEffectPosition(studentIds) });
    },
  }));

  useLayoutEffect(() => scrollViewRef.current?.scrollTo({ y: 0, animated: false }), [filter.id]);

  const grid = (
    <TileGrid onLayout={({ nativeEvent }) => (measurementsRef.current.gridTop = nativeEvent.layout.y)}>
      <BoardTiles board={board} filter={filter} students={students} layout={tileLayout} effects={effects} />
      {canAddStudents && <AddStudentsTile classId={classId} layout={tileLayout} />}
    </TileGrid>
  );

  return (
    <View style={styles.area}>
      <ScrollView
        ref={scrollViewRef}
        tabIndex={students.length === 0 ? 0 : undefined}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => (measurementsRef.current.scrollOffset = nativeEvent.contentOffset.y)}
        onLayout={({ nativeEvent }) => (measurementsRef.current.viewportHeight = nativeEvent.layout.height)}
        contentContainerStyle={[
          styles.content,
          { width: layout.columnWidth + 2 * layout.pagePadding, paddingHorizontal: layout.pagePadding },
          { paddingBottom: snackbarHeight + spacing.sm },
        ]}
      >
        {filter.type === 'group' ? (
          <>
            <GroupPanel group={filter.group} students={students} absentStudentIds={board.attendance.absentStudentIds}>
              {students.length > 0 && grid}
            </GroupPanel>
            <Button
              variant="link"
              icon="create-outline"
              label="Edit groups"
              onPress={() => navigation.navigate('Groups', { classId })}
            />
          </>
        ) : (
          grid
        )}
        {filter.type === 'notYetAwarded' && students.length === 0 && (
          <EmptyState
            compact
            illustration="goalStage5"
            title="Everyone’s been noticed"
            message="Every student who is here has had an award of their own today."
          />
        )}
      </ScrollView>
      {effects.map((effect) => (
        <AwardEffect key={effect.batchId} effect={effect} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.sm, paddingTop: spacing.inner },
});
