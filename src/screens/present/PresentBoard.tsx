import { zip } from 'es-toolkit';
import { Fragment, type ReactNode } from 'react';

import { getGridStudents, getGroupColumns, getLeaderboard, type BoardOptions } from '@/domain/boardLayout';
import type { Size } from '@/domain/geometry';
import type { Celebration } from '@/domain/present/celebrations';
import { computeGroupLayouts } from '@/domain/present/groupLayout';
import { computeGridLayout, computeListLayout } from '@/domain/present/tileLayout';
import type { TotalsMode } from '@/domain/present/totals';
import type { Classroom } from '@/domain/types';

import { GroupHeader } from './GroupHeader';
import { PresentTile } from './PresentTile';

interface PresentBoardProps extends BoardOptions {
  classroom: Classroom;
  size: Size;
  totalsMode: TotalsMode;
  celebration: Celebration | null;
}

type LayoutProps = Omit<PresentBoardProps, 'layout'>;

function GridBoard({ classroom, size, sort, ...tileProps }: LayoutProps): ReactNode {
  const students = getGridStudents(classroom, sort);
  const { shape, tiles } = computeGridLayout(size, students.length);

  return zip(students, tiles).map(([student, frame]) => (
    <PresentTile key={student.id} student={student} shape={shape} frame={frame} {...tileProps} />
  ));
}

function Leaderboard({ classroom, size, ...tileProps }: LayoutProps): ReactNode {
  const ranking = getLeaderboard(classroom);
  const { shape, tiles } = computeListLayout(size, ranking.length);

  return zip(ranking, tiles).map(([{ item: student, rank }, frame]) => (
    <PresentTile key={student.id} student={student} rank={rank} shape={shape} frame={frame} {...tileProps} />
  ));
}

function GroupBoard({ classroom, size, sort, ...tileProps }: LayoutProps): ReactNode {
  const columns = getGroupColumns(classroom, sort);
  const groupSizes = columns.map(({ students }) => students.length);

  return zip(columns, computeGroupLayouts(size, groupSizes)).map(([{ group, students }, { header, tiles }]) => (
    <Fragment key={group?.id ?? 'ungrouped'}>
      <GroupHeader group={group} frame={header} />
      {zip(students, tiles).map(([student, frame]) => (
        <PresentTile key={student.id} student={student} shape="row" frame={frame} {...tileProps} />
      ))}
    </Fragment>
  ));
}

const BOARDS = { grid: GridBoard, leaderboard: Leaderboard, groups: GroupBoard };

/** Positions every student inside a parent of `size`, so that nothing scrolls. */
export function PresentBoard({ layout, ...layoutProps }: PresentBoardProps): ReactNode {
  const Board = BOARDS[layout];
  return <Board {...layoutProps} />;
}
