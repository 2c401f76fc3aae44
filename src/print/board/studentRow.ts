import type { Size } from '@/domain/geometry';
import type { Student } from '@/domain/types';

import { renderAvatar } from '../elements';
import { renderFittedText } from '../fittedText';
import { html, type Html } from '../html';
import { getBadgeWidth, renderBadge } from './badge';
import { GAP } from './boardStyles';

/** The row's padding and the gaps between its parts, as in the `.row` style. */
const SPACING = 8;
/** Multiples of the row's height, or of less in a narrow row. */
const PROPORTIONS = { avatar: 0.84, nickname: 0.8, font: 0.46, badgeFont: 0.4, rank: 0.7 };
const MIN_ASPECT_RATIO = 5.5;

export function renderStudentRow(student: Student, { width, height }: Size, rank?: number): Html {
  const size = Math.min(height, width / MIN_ASPECT_RATIO);
  const avatarSize = Math.round(size * PROPORTIONS.avatar);
  const fontSize = size * PROPORTIONS.font;
  const badgeFontSize = size * PROPORTIONS.badgeFont;
  const rankWidth = size * PROPORTIONS.rank;
  const fixedWidth =
    avatarSize + getBadgeWidth(student.earnedPoints, badgeFontSize) + 4 * SPACING + (rank ? rankWidth + SPACING : 0);

  return html`<div class="row" style="height: ${height}px; font-size: ${fontSize}px">
    ${rank && html`<span class="number rank" style="width: ${rankWidth}px">${rank}</span>`}
    ${renderAvatar(student.avatarId, avatarSize)}
    <b
      >${renderFittedText(student.nickname, { width: width - fixedWidth, height: height * PROPORTIONS.nickname, maxFontSize: fontSize })}</b
    >
    ${renderBadge(student.earnedPoints, `font-size: ${badgeFontSize}px`)}
  </div>`;
}

export function getColumnWidth(areaWidth: number, columnCount: number): number {
  return Math.floor((areaWidth + GAP) / columnCount - GAP);
}

/** Sets `columns` side by side, each as a card of `columnWidth`. */
export function renderColumns(columns: Html[], columnWidth: number): Html {
  return html`<div class="columns" style="grid-template-columns: repeat(${columns.length}, ${columnWidth}px)">
    ${columns.map((column) => html`<div class="column">${column}</div>`)}
  </div>`;
}
