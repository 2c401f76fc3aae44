import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import type { TileLayout } from '@/components/students/tileLayout';
import { filterStudents, type BoardFilter } from '@/domain/boardFilter';
import type { Student } from '@/domain/types';
import { useProgressiveList } from '@/hooks/useProgressiveList';
import { useStableCallback } from '@/hooks/useStableCallback';
import { useToday } from '@/hooks/useToday';
import { TILE_GAP } from '@/theme/tiles';

import type { BoardController } from '../useBoardController';
import type { ActiveEffect } from './AwardEffect';
import { BoardTile } from './BoardTile';

/** The header, the chips and the action bar take at least this much of the window's height. */
const MIN_BARS_HEIGHT = 160;

interface BoardTilesProps {
  board: BoardController;
  filter: BoardFilter;
  students: Student[];
  layout: TileLayout;
  effects: ActiveEffect[];
}

/** Reduces the board's state to the few props of each memoised tile. */
export function BoardTiles({ board, filter, students, layout, effects }: BoardTilesProps): ReactNode {
  const today = useToday();
  const visibleRowCount = Math.ceil((useWindowDimensions().height - MIN_BARS_HEIGHT) / (layout.height + TILE_GAP));
  const renderedStudents = useProgressiveList(students, visibleRowCount * layout.columnCount);
  const pressTile = useStableCallback(board.pressTile);
  const longPressTile = useStableCallback(board.longPressTile);
  const { classroom, mode, attendance, quickAwards } = board;
  // "Not yet today" keeps the tile of a student who has since been awarded.
  const matchingStudents = filter.type === 'notYetAwarded' ? filterStudents(classroom, filter, today) : students;
  const highlightedIds = new Set(effects.flatMap((effect) => effect.studentIds));
  const enlargedIds = new Set(effects.flatMap((effect) => (effect.kind === 'individual' ? effect.studentIds : [])));

  function getMarker(student: Student): string | undefined {
    const quickPoints = sumBy(quickAwards, ({ behaviour, recipients }) =>
      recipients.students[0]?.id === student.id ? behaviour.points : 0,
    );
    if (quickPoints > 0) return `+${quickPoints}`;
    const isDone =
      !matchingStudents.includes(student) && !attendance.absentStudentIds.has(student.id) && mode.type !== 'select';
    return isDone ? 'Done' : undefined;
  }

  return renderedStudents.map((student) => {
    const isAbsent = attendance.absentStudentIds.has(student.id);
    return (
      <BoardTile
        key={student.id}
        student={student}
        layout={layout}
        groupColour={classroom.groups.find(({ id }) => id === student.groupId)?.colour}
        badge={mode.type === 'attendance' ? 'present' : 'balance'}
        absent={isAbsent}
        selected={mode.type === 'select' && !isAbsent ? mode.selectedStudentIds.includes(student.id) : undefined}
        highlighted={highlightedIds.has(student.id)}
        enlarged={enlargedIds.has(student.id)}
        marker={getMarker(student)}
        onPress={pressTile}
        onLongPress={longPressTile}
      />
    );
  });
}
