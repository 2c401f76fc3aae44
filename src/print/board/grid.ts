import { maxBy, range } from 'es-toolkit';

import type { Size } from '@/domain/geometry';
import type { Student } from '@/domain/types';

import { renderAvatar } from '../elements';
import { renderFittedText } from '../fittedText';
import { html, type Html } from '../html';
import { getBadgeWidth, renderBadge } from './badge';
import { GAP } from './boardStyles';

const MAX_TILE_SIZE = 340;
/** How much longer than the other one side of a tile may be. */
const MAX_ASPECT_RATIO = 1.15;
/** Multiples of a tile's shorter side. */
const PROPORTIONS = { padding: 0.05, avatar: 0.62, nickname: 0.16, badge: 0.15 };

interface GridLayout extends Size {
  columnCount: number;
}

/** Returns the column count that gives the largest tiles, and their size. */
function getGridLayout(studentCount: number, area: Size): GridLayout {
  const getLayout = (columnCount: number): GridLayout => {
    const width = Math.min((area.width + GAP) / columnCount - GAP, MAX_TILE_SIZE);
    const height = (area.height + GAP) / Math.ceil(studentCount / columnCount) - GAP;
    return {
      columnCount,
      width: Math.floor(Math.min(width, height * MAX_ASPECT_RATIO)),
      height: Math.floor(Math.min(height, width * MAX_ASPECT_RATIO)),
    };
  };
  return maxBy(range(1, studentCount + 1).map(getLayout), ({ width, height }) => width * height) ?? getLayout(1);
}

function renderTile({ avatarId, nickname, earnedPoints }: Student, { width, height }: Size): Html {
  const size = Math.min(width, height);
  const padding = size * PROPORTIONS.padding;
  const avatarSize = Math.round(size * PROPORTIONS.avatar);
  const nicknameBox = {
    width: width - 2 * padding,
    height: height - avatarSize - 2 * padding,
    maxFontSize: size * PROPORTIONS.nickname,
  };
  // The badge overlaps the avatar's lower right edge, and grows leftwards once it reaches the tile's.
  const badgeFontSize = size * PROPORTIONS.badge;
  const badgeRight = Math.max(padding / 2, width / 2 - avatarSize / 4 - getBadgeWidth(earnedPoints, badgeFontSize));

  return html`<div class="tile" style="padding-top: ${padding}px">
    ${renderAvatar(avatarId, avatarSize)}
    <b>${renderFittedText(nickname, nicknameBox)}</b>
    ${renderBadge(earnedPoints, `top: ${padding + avatarSize}px; right: ${badgeRight}px; font-size: ${badgeFontSize}px`)}
  </div>`;
}

export function renderGrid(students: Student[], area: Size): Html {
  const layout = getGridLayout(students.length, area);
  const style = `grid-template-columns: repeat(${layout.columnCount}, ${layout.width}px); grid-auto-rows: ${layout.height}px`;
  return html`<div class="grid" style="${style}">${students.map((student) => renderTile(student, layout))}</div>`;
}
