import { maxBy, range, sumBy } from 'es-toolkit';

import type { Rectangle, Size } from '../geometry';
import { buildCellGrid, type GridDimensions } from './tileLayout';

/** The space between two rows of groups, in rows of tiles. */
const GROUP_ROW_GAP = 0.3;
const MAX_COLUMN_COUNT = 12;

export interface GroupLayout {
  header: Rectangle;
  tiles: Rectangle[];
}

/** The cells of one group's students, under its header. */
interface Block extends GridDimensions {
  tileCount: number;
}

interface Arrangement extends GridDimensions {
  blockRows: Block[][];
}

function getColumnCount(blockRow: Block[]): number {
  return sumBy(blockRow, (block) => block.columnCount);
}

function getRowCount(blockRow: Block[]): number {
  return 1 + Math.max(...blockRow.map((block) => block.rowCount));
}

/** Splits each group into columns of at most `limits.rowCount`, and wraps the groups at `limits.columnCount`. */
function arrangeBlocks(groupSizes: number[], limits: GridDimensions): Arrangement {
  const blockRows: Block[][] = [];
  for (const tileCount of groupSizes) {
    const columnCount = Math.ceil(tileCount / limits.rowCount);
    const block = { tileCount, columnCount, rowCount: Math.ceil(tileCount / columnCount) };
    const lastRow = blockRows.at(-1);
    if (lastRow && getColumnCount(lastRow) + columnCount <= limits.columnCount) lastRow.push(block);
    else blockRows.push([block]);
  }
  return {
    blockRows,
    columnCount: Math.max(...blockRows.map(getColumnCount)),
    rowCount: sumBy(blockRows, getRowCount) + (blockRows.length - 1) * GROUP_ROW_GAP,
  };
}

/** Returns a header and tiles for each of `groupSizes` (all above 0), at the largest size that fits `area`. */
export function computeGroupLayouts(area: Size, groupSizes: number[]): GroupLayout[] {
  // Longest columns first, so that a group is split only if that makes the tiles larger.
  const candidates = range(Math.max(0, ...groupSizes), 0, -1).flatMap((rowCount) =>
    range(MAX_COLUMN_COUNT, 0, -1).map((columnCount) => arrangeBlocks(groupSizes, { columnCount, rowCount })),
  );
  const arrangement = maxBy(candidates, (candidate) => buildCellGrid(area, 'row', candidate).cellHeight);
  if (!arrangement) return [];
  const { getTile } = buildCellGrid(area, 'row', arrangement);

  return arrangement.blockRows.flatMap((blockRow, blockRowIndex) => {
    const headerRow = sumBy(arrangement.blockRows.slice(0, blockRowIndex), getRowCount) + blockRowIndex * GROUP_ROW_GAP;
    const centringOffset = (arrangement.columnCount - getColumnCount(blockRow)) / 2;

    return blockRow.map(({ tileCount, columnCount, rowCount }, blockIndex) => {
      const firstColumn = centringOffset + getColumnCount(blockRow.slice(0, blockIndex));
      const firstCell = getTile(firstColumn, headerRow);
      const lastCell = getTile(firstColumn + columnCount - 1, headerRow);
      return {
        header: { ...firstCell, width: lastCell.left + lastCell.width - firstCell.left },
        tiles: range(tileCount).map((index) =>
          getTile(firstColumn + Math.floor(index / rowCount), headerRow + 1 + (index % rowCount)),
        ),
      };
    });
  });
}
