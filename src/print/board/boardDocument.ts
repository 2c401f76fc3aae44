import { getGridStudents, getGroupColumns, getLeaderboard, type BoardOptions } from '@/domain/boardLayout';
import { formatLongDate } from '@/domain/dates';
import type { Size } from '@/domain/geometry';
import type { Classroom } from '@/domain/types';
import type { PrintDocument } from '@/services/print/types';

import type { PrintAssets } from '../assets';
import { buildDocument } from '../document';
import { renderImage } from '../elements';
import { renderFittedText } from '../fittedText';
import { html, type Html } from '../html';
import { getPageFormat, type PageFormat, type PaperSize } from '../paper';
import { BOARD_STYLES, HEADER_HEIGHT, PAGE_MARGIN } from './boardStyles';
import { renderGrid } from './grid';
import { renderGroupPages } from './groupColumns';
import { renderLeaderboard } from './leaderboard';

/** The logo and the date beside the title. */
const HEADER_RESERVED_WIDTH = 330;
const TITLE_FONT_SIZE = 40;

interface BoardPrintOptions extends BoardOptions {
  paperSize: PaperSize;
  today: string;
}

export interface BoardPages {
  title: string;
  format: PageFormat;
  pages: Html[];
}

function renderPageBodies(classroom: Classroom, { layout, sort }: BoardOptions, area: Size): Html[] {
  switch (layout) {
    case 'grid':
      return [renderGrid(getGridStudents(classroom, sort), area)];
    case 'leaderboard':
      return [renderLeaderboard(getLeaderboard(classroom), area)];
    case 'groups':
      return renderGroupPages(getGroupColumns(classroom, sort), area);
  }
}

/** Lays out the earned points of a class that has at least one unarchived student. */
export function buildBoardPages(classroom: Classroom, options: BoardPrintOptions): BoardPages {
  const format = getPageFormat(options.paperSize, options.layout === 'leaderboard' ? 'portrait' : 'landscape');
  const area = {
    width: format.pixelSize.width - 2 * PAGE_MARGIN,
    height: format.pixelSize.height - 2 * PAGE_MARGIN - HEADER_HEIGHT,
  };
  const title = `${classroom.name} points`;
  const titleBox = { width: area.width - HEADER_RESERVED_WIDTH, height: 52, maxFontSize: TITLE_FONT_SIZE };
  const bodies = renderPageBodies(classroom, options, area);

  const pages = bodies.map(
    (body, pageIndex) =>
      html`<header>
          ${renderImage('logo')}
          <h1>${renderFittedText(title, titleBox)}</h1>
          <p class="secondary">
            ${formatLongDate(options.today)}
            ${bodies.length > 1 && html`<br />Page ${pageIndex + 1} of ${bodies.length}`}
          </p>
        </header>
        ${body}`,
  );
  return { title, format, pages };
}

export function buildBoardDocument(boardPages: BoardPages, assets: PrintAssets): PrintDocument {
  return buildDocument({ ...boardPages, assets, styles: BOARD_STYLES });
}
