import { clamp, maxBy, range } from 'es-toolkit';

import type { Size } from '../geometry';

export const GROUP_CARD_GAP = 8;
export const GROUP_CARD_PADDING = 8;
/** Measurements of a card's parts, as multiples of the width of one member's cell. */
export const GROUP_PROPORTIONS = { numberWidth: 0.62, avatarSize: 0.82, nameHeight: 0.5 };

const MIN_CELL_WIDTH = 54;
const MAX_CELL_WIDTH = 190;

export interface GroupCardLayout {
  columnCount: number;
  cellWidth: number;
}

/** Returns the length inside each of `cardCount` cards that share `totalLength`. */
function getInnerLength(totalLength: number, cardCount: number): number {
  return (totalLength + GROUP_CARD_GAP) / cardCount - GROUP_CARD_GAP - 2 * GROUP_CARD_PADDING;
}

/** Returns the largest layout that shows every group inside `area`, or a scrolling one where that is too small to read. */
export function computeGroupCardLayout(area: Size, groupCount: number, maxGroupSize: number): GroupCardLayout {
  const { numberWidth, avatarSize, nameHeight } = GROUP_PROPORTIONS;
  const candidates = range(1, groupCount + 1).flatMap((columnCount) =>
    range(1, maxGroupSize + 1).map((cellsPerRow) => {
      const cardRowCount = Math.ceil(groupCount / columnCount);
      const contentHeight = Math.ceil(maxGroupSize / cellsPerRow) * (avatarSize + nameHeight);
      const widthLimit = (getInnerLength(area.width, columnCount) - 1) / (cellsPerRow + numberWidth);
      const heightLimit = getInnerLength(area.height, cardRowCount) / contentHeight;
      return { columnCount, widthLimit, heightLimit };
    }),
  );
  const best = maxBy(
    candidates.filter(({ widthLimit }) => widthLimit >= MIN_CELL_WIDTH),
    ({ widthLimit, heightLimit }) => Math.min(widthLimit, heightLimit),
  );
  if (!best) return { columnCount: 1, cellWidth: MIN_CELL_WIDTH };

  const cellWidth = clamp(Math.min(best.widthLimit, best.heightLimit), MIN_CELL_WIDTH, MAX_CELL_WIDTH);
  return { columnCount: best.columnCount, cellWidth: Math.floor(cellWidth) };
}
