import { last, minBy, range, sum } from 'es-toolkit';

import type { Rectangle, Size } from './geometry';

/** Measurements of a pill, as multiples of its height. */
export const PILL_PROPORTIONS = {
  fontSize: 0.46,
  gap: 0.125,
  margin: 0.25,
  /** Everything but the text: the outline, the avatar and the padding. */
  fixedWidth: 1.45,
  minWidth: 3.3,
};

/** The preferred pill height is this fraction of the frame's width (48 px at 1600), and at least the minimum. */
const PREFERRED_HEIGHT_RATIO = 0.03;
const MIN_PREFERRED_HEIGHT = 40;
/** A frame this tall is taken to cover the lesson, so the pills shrink to leave most of it visible. */
const MIN_OVERLAY_HEIGHT = 540;
const MAX_OVERLAY_COVERAGE = 0.4;
const MIN_OVERLAY_SCALE = 0.7;
const SHRINK_FACTOR = 0.97;
/** The free height that the class total needs above the pills, in pill heights. */
const CLASS_TOTAL_CLEARANCE = 2;

export interface DisplayLayout {
  pillHeight: number;
  pills: Rectangle[];
  hasClassTotal: boolean;
}

interface Cell {
  rowIndex: number;
  columnIndex: number;
  columnSpan: number;
}

interface PillGrid {
  cells: Cell[];
  rowCount: number;
  /** The width of a column and one gap. */
  columnPitch: number;
}

/** Places pills in reading order. A pill that is wider than a column spans several. */
function buildGrid(pillPitches: number[], columnCount: number, columnPitch: number): PillGrid {
  let rowIndex = 0;
  let nextColumnIndex = 0;
  const cells: Cell[] = [];
  for (const pillPitch of pillPitches) {
    const columnSpan = Math.min(Math.ceil(pillPitch / columnPitch), columnCount);
    const previousCell = last(cells);
    if (previousCell && nextColumnIndex + columnSpan > columnCount) {
      // The row's last pill fills the columns that remain.
      previousCell.columnSpan = columnCount - previousCell.columnIndex;
      rowIndex += 1;
      nextColumnIndex = 0;
    }
    cells.push({ rowIndex, columnIndex: nextColumnIndex, columnSpan });
    nextColumnIndex += columnSpan;
  }
  return { cells, rowCount: rowIndex + 1, columnPitch };
}

/** Returns the grid with the fewest rows, or undefined if a pill is wider than `frameWidth`. */
function findShortestGrid(frameWidth: number, pillHeight: number, textWidths: number[]): PillGrid | undefined {
  const { fontSize, gap, margin, fixedWidth, minWidth } = PILL_PROPORTIONS;
  const rowPitch = frameWidth - (2 * margin - gap) * pillHeight;
  const pillPitches = textWidths.map((textWidth) => (fixedWidth + textWidth * fontSize + gap) * pillHeight);
  if (Math.max(...pillPitches) > rowPitch) return undefined;

  const maxColumnCount = Math.floor(rowPitch / ((minWidth + gap) * pillHeight));
  const grids = range(maxColumnCount, 0, -1).map((count) => buildGrid(pillPitches, count, rowPitch / count));
  const minRowCount = Math.min(...grids.map((grid) => grid.rowCount));
  return minBy(
    grids.filter((grid) => grid.rowCount === minRowCount),
    (grid) => sum(grid.cells.map((cell) => cell.columnSpan)) * grid.columnPitch,
  );
}

/**
 * Lays the pills along the bottom of `frame`, at the largest size at which all of them fit. `textWidths` holds
 * the width of each student's nickname and total, as a multiple of the font size.
 */
export function computeDisplayLayout(frame: Size, textWidths: number[]): DisplayLayout {
  const { gap, margin } = PILL_PROPORTIONS;
  const maxPillHeight = Math.max(MIN_PREFERRED_HEIGHT, frame.width * PREFERRED_HEIGHT_RATIO);
  const isOverlay = frame.height >= MIN_OVERLAY_HEIGHT && frame.width > frame.height;

  for (let pillHeight = maxPillHeight; pillHeight >= 1; pillHeight *= SHRINK_FACTOR) {
    const grid = findShortestGrid(frame.width, pillHeight, textWidths);
    if (!grid) continue;
    const top = frame.height - (grid.rowCount * (1 + gap) - gap + margin) * pillHeight;
    if (top < margin * pillHeight) continue;
    const isCoveringLesson = isOverlay && top < frame.height * (1 - MAX_OVERLAY_COVERAGE);
    if (isCoveringLesson && pillHeight > maxPillHeight * MIN_OVERLAY_SCALE) continue;

    return {
      pillHeight,
      hasClassTotal: textWidths.length > 0 && top >= CLASS_TOTAL_CLEARANCE * pillHeight,
      pills: grid.cells.map(({ rowIndex, columnIndex, columnSpan }) => ({
        left: margin * pillHeight + columnIndex * grid.columnPitch,
        top: top + rowIndex * (1 + gap) * pillHeight,
        width: columnSpan * grid.columnPitch - gap * pillHeight,
        height: pillHeight,
      })),
    };
  }
  // A hidden iframe has no size.
  return { pillHeight: 0, pills: [], hasClassTotal: false };
}
