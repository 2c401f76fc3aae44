import { maxBy, range } from 'es-toolkit';

import type { Rectangle, Size } from '../geometry';

/** A card has the nickname under the avatar, and a row has it beside the avatar. */
export type TileShape = 'card' | 'row';

/** Aspect ratios (width / height) of a tile with its gap. The gaps are fractions of the height. */
const SHAPES = {
  card: { minAspectRatio: 0.78, maxAspectRatio: 1.1, columnGap: 0.08, rowGap: 0.08, maxHeightFraction: 0.75 },
  row: { minAspectRatio: 4.4, maxAspectRatio: 7.5, columnGap: 0.24, rowGap: 0.12, maxHeightFraction: 0.2 },
};

/** A lower card would have a nickname too small to read, so the grid uses rows instead. */
const MIN_CARD_HEIGHT = 76;

export interface TileLayout {
  shape: TileShape;
  tiles: Rectangle[];
}

export interface GridDimensions {
  columnCount: number;
  rowCount: number;
}

export interface CellGrid {
  cellHeight: number;
  /** A fractional index offsets the tile, to centre an incomplete row. */
  getTile: (columnIndex: number, rowIndex: number) => Rectangle;
}

/** Centres a grid of the largest possible cells of `shape` in `area`. */
export function buildCellGrid(area: Size, shape: TileShape, { columnCount, rowCount }: GridDimensions): CellGrid {
  const { minAspectRatio, maxAspectRatio, columnGap, rowGap, maxHeightFraction } = SHAPES[shape];
  const availableWidth = area.width / columnCount;
  const cellHeight = Math.min(area.height / rowCount, area.height * maxHeightFraction, availableWidth / minAspectRatio);
  const cellWidth = Math.min(availableWidth, cellHeight * maxAspectRatio);

  return {
    cellHeight,
    getTile: (columnIndex, rowIndex) => ({
      left: (area.width + cellHeight * columnGap) / 2 + (columnIndex - columnCount / 2) * cellWidth,
      top: (area.height + cellHeight * rowGap) / 2 + (rowIndex - rowCount / 2) * cellHeight,
      width: cellWidth - cellHeight * columnGap,
      height: cellHeight * (1 - rowGap),
    }),
  };
}

/** Of the dimensions that give the largest cells, returns those with the fewest columns. */
function findBestDimensions(area: Size, shape: TileShape, tileCount: number): GridDimensions {
  const candidates = range(1, tileCount + 1).map((columnCount) => ({
    columnCount,
    rowCount: Math.ceil(tileCount / columnCount),
  }));
  const getCellHeight = (dimensions: GridDimensions): number => buildCellGrid(area, shape, dimensions).cellHeight;
  return maxBy(candidates, getCellHeight) ?? { columnCount: 1, rowCount: 1 };
}

/** Rows that read down each column, then across. */
export function computeListLayout(area: Size, tileCount: number): TileLayout {
  const dimensions = findBestDimensions(area, 'row', tileCount);
  const { getTile } = buildCellGrid(area, 'row', dimensions);
  const { rowCount } = dimensions;
  return {
    shape: 'row',
    tiles: range(tileCount).map((index) => getTile(Math.floor(index / rowCount), index % rowCount)),
  };
}

/** Cards in reading order, with the last row centred. */
export function computeGridLayout(area: Size, tileCount: number): TileLayout {
  const dimensions = findBestDimensions(area, 'card', tileCount);
  const { cellHeight, getTile } = buildCellGrid(area, 'card', dimensions);
  if (cellHeight < MIN_CARD_HEIGHT) return computeListLayout(area, tileCount);

  const { columnCount, rowCount } = dimensions;
  const lastRowOffset = (columnCount * rowCount - tileCount) / 2;
  const tiles = range(tileCount).map((index) => {
    const rowIndex = Math.floor(index / columnCount);
    return getTile((index % columnCount) + (rowIndex === rowCount - 1 ? lastRowOffset : 0), rowIndex);
  });
  return { shape: 'card', tiles };
}
