import type { PrintDocument } from '@/services/print/types';
import { LIGHT_COLORS } from '@/theme/colors';
import { FONT_FAMILIES } from '@/theme/typography';

import { ICON_FONT_FAMILY, type PrintAssets } from './assets';
import { Html, html } from './html';
import type { PageFormat } from './paper';

const { regular, bold, numeral } = FONT_FAMILIES;

const COLOR_VARIABLES = Object.entries(LIGHT_COLORS).map(([name, color]) => `--${name}: ${color};`);

const BASE_STYLES = `
  :root { ${COLOR_VARIABLES.join(' ')} }
  * { box-sizing: border-box; margin: 0; padding: 0; min-width: 0; }
  html { -webkit-text-size-adjust: 100%; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { font: 16px/1.3 ${regular}, sans-serif; color: var(--text); background: var(--surface); overflow-wrap: anywhere; }
  h1, h2, b { font-family: ${bold}, sans-serif; }
  .page { display: flex; flex-direction: column; overflow: hidden; break-inside: avoid; }
  .page + .page { break-before: page; }
  .symbols { display: none; }
  .number { font-family: ${numeral}, sans-serif; white-space: nowrap; }
  .fitted { display: block; width: fit-content; white-space: pre; }
  .secondary { color: var(--textSecondary); }
  .icon { flex: none; font-family: ${ICON_FONT_FAMILY}; line-height: 1; }
  .image { display: block; flex: none; }
  .avatar { flex: none; border-radius: 50%; overflow: hidden; }
  .avatar .image { width: 100%; height: 100%; }
`;

interface DocumentOptions {
  title: string;
  format: PageFormat;
  assets: PrintAssets;
  styles: string;
  /** The content of each sheet. */
  pages: Html[];
}

/**
 * Pages have a fixed size and hold their own margins, so that no engine paginates anything. WebKit prints
 * fewer CSS pixels to the inch than Chromium, and shrinks a page of this width to the paper's.
 */
export function buildDocument({ title, format, assets, styles, pages }: DocumentOptions): PrintDocument {
  const { width, height } = format.pixelSize;
  // The weight range prevents synthetic bold, while other scripts still fall back to a bold system font.
  const fontFaces = Object.entries(assets.fonts).map(
    ([family, dataUri]) => `@font-face { font-family: ${family}; font-weight: 400 800; src: url(${dataUri}); }`,
  );
  const pageStyles = `
    @page { size: ${format.paperSize} ${format.orientation}; margin: 0; }
    .page { width: ${width}px; height: ${height}px; }
  `;
  const styleElement = new Html(`<style>${[...fontFaces, BASE_STYLES, pageStyles, styles].join('\n')}</style>`);
  const symbols = Object.entries(assets.images).map(
    ([name, svg]) => html`<symbol id="${name}">${new Html(svg)}</symbol>`,
  );

  const { markup } = html`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=${width}, minimum-scale=0.1" />
        <title>${title}</title>
        ${styleElement}
      </head>
      <body>
        <svg class="symbols">${symbols}</svg>
        <main>${pages.map((page) => html`<div class="page">${page}</div>`)}</main>
      </body>
    </html>`;
  return { title, html: markup, pageSize: format.pointSize };
}
