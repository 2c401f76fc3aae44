import type { Size } from '@/domain/geometry';
import { FITTED_LINE_HEIGHT, fitText } from '@/domain/textFit';

import { html, type Html } from './html';

/** Print renderers may run no scripts, so the size is estimated and not measured. */
export function renderFittedText(text: string, box: Size & { maxFontSize: number }): Html {
  const { lines, fontSize } = fitText(text, box, box.maxFontSize);
  const style = `font-size: ${fontSize.toFixed(1)}px; line-height: ${FITTED_LINE_HEIGHT}`;
  return html`<bdi class="fitted" style="${style}">${lines.join('\n')}</bdi>`;
}
