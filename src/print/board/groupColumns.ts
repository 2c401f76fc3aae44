import { chunk, sumBy } from 'es-toolkit';

import type { GroupColumn } from '@/domain/boardLayout';
import type { Size } from '@/domain/geometry';
import { LIGHT_ACCENTS } from '@/theme/accents';
import { LIGHT_COLORS } from '@/theme/colors';

import { renderFittedText } from '../fittedText';
import { html, type Html } from '../html';
import { getBadgeWidth } from './badge';
import { BORDER_WIDTH, GAP } from './boardStyles';
import { getColumnWidth, renderColumns, renderStudentRow } from './studentRow';

const MAX_COLUMNS_PER_BAND = 5;
const MAX_ROWS_PER_COLUMN = 15;
const MAX_COLUMN_WIDTH = 420;
const MIN_ROW_HEIGHT = 32;
const MAX_ROW_HEIGHT = 84;
const HEADING_HEIGHT = 44;
const HEADING_FONT_SIZE = 20;
const HEADING_PADDING = 12;
const NO_GROUP_COLORS = { strong: LIGHT_COLORS.textSecondary, tint: LIGHT_COLORS.surfaceMuted };

interface PrintedColumn extends GroupColumn {
  /** The whole group's points, or null in a column that continues it. */
  totalPoints: number | null;
}

/** Splits `items` into the fewest chunks of at most `maxLength`, as equal as possible. */
function chunkEvenly<Item>(items: Item[], maxLength: number): Item[][] {
  return chunk(items, Math.ceil(items.length / Math.ceil(items.length / maxLength)));
}

function splitLongColumn({ group, students }: GroupColumn): PrintedColumn[] {
  const totalPoints = sumBy(students, (student) => student.earnedPoints);
  return chunkEvenly(students, MAX_ROWS_PER_COLUMN).map((part, index) => ({
    group,
    students: part,
    totalPoints: index === 0 ? totalPoints : null,
  }));
}

function renderColumn({ group, students, totalPoints }: PrintedColumn, rowSize: Size): Html {
  const { strong, tint } = group ? LIGHT_ACCENTS[group.colour] : NO_GROUP_COLORS;
  const name = group?.name ?? 'No group';
  const nameBox = {
    width:
      rowSize.width - 2 * HEADING_PADDING - (totalPoints === null ? 0 : getBadgeWidth(totalPoints, HEADING_FONT_SIZE)),
    height: HEADING_HEIGHT - 4,
    maxFontSize: HEADING_FONT_SIZE,
  };
  const style = `height: ${HEADING_HEIGHT}px; font-size: ${HEADING_FONT_SIZE}px; color: ${strong}; background: ${tint}`;

  return html`<h2 style="${style}">
      ${renderFittedText(totalPoints === null ? `${name} (continued)` : name, nameBox)}
      <span class="number">${totalPoints}</span>
    </h2>
    ${students.map((student) => renderStudentRow(student, rowSize))}`;
}

/** Sets the columns in horizontal bands, with as many whole bands on a page as fit. */
export function renderGroupPages(groupColumns: GroupColumn[], area: Size): Html[] {
  const columns = groupColumns.flatMap(splitLongColumn);
  const bands = chunkEvenly(columns, MAX_COLUMNS_PER_BAND);
  const width = Math.min(MAX_COLUMN_WIDTH, getColumnWidth(area.width, bands[0]?.length ?? 1));
  const countRows = (band: PrintedColumn[]): number => Math.max(...band.map(({ students }) => students.length));
  const getRowHeight = (pageBands: PrintedColumn[][]): number =>
    Math.floor(
      (area.height + GAP - pageBands.length * (HEADING_HEIGHT + 2 * BORDER_WIDTH + GAP)) / sumBy(pageBands, countRows),
    );

  const pages: PrintedColumn[][][] = [];
  for (const band of bands) {
    const lastPage = pages.at(-1);
    if (lastPage && getRowHeight([...lastPage, band]) >= MIN_ROW_HEIGHT) lastPage.push(band);
    else pages.push([band]);
  }

  const rowSize = { width, height: Math.min(MAX_ROW_HEIGHT, ...pages.map(getRowHeight)) };
  const renderBand = (band: PrintedColumn[]): Html =>
    renderColumns(
      band.map((column) => renderColumn(column, rowSize)),
      width,
    );
  return pages.map((pageBands) => html`${pageBands.map(renderBand)}`);
}
