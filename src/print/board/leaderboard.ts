import { chunk } from 'es-toolkit';

import type { Size } from '@/domain/geometry';
import type { Ranked } from '@/domain/ranking';
import type { Student } from '@/domain/types';

import { html, type Html } from '../html';
import { getColumnWidth, renderColumns, renderStudentRow } from './studentRow';

const MAX_SINGLE_COLUMN_COUNT = 18;
const MAX_ROW_HEIGHT = 84;

export function renderLeaderboard(ranking: Ranked<Student>[], area: Size): Html {
  const columnCount = ranking.length > MAX_SINGLE_COLUMN_COUNT ? 2 : 1;
  const rowCount = Math.ceil(ranking.length / columnCount);
  const rowSize = {
    width: getColumnWidth(area.width, columnCount),
    height: Math.min(MAX_ROW_HEIGHT, Math.floor(area.height / rowCount)),
  };
  const columns = chunk(ranking, rowCount).map(
    (column) => html`${column.map(({ item, rank }) => renderStudentRow(item, rowSize, rank))}`,
  );
  return renderColumns(columns, rowSize.width);
}
