import { splitGraphemes } from 'unicode-segmenter/grapheme';

import type { Size } from '@/domain/geometry';
import { fitText, FITTED_LINE_HEIGHT, type FittedText } from '@/domain/textFit';

import { html, type Html } from './html';

/** In CSS pixels. Below it, breaking a word reads better than shrinking it further. */
const MIN_LEGIBLE_FONT_SIZE = 10;

interface TextBox extends Size {
  maxFontSize: number;
}

function fitLegibly(text: string, box: TextBox): FittedText {
  const fitted = fitText(text, box, box.maxFontSize);
  if (fitted.fontSize >= MIN_LEGIBLE_FONT_SIZE || text.includes(' ')) return fitted;

  const graphemes = [...splitGraphemes(text)];
  graphemes.splice(Math.ceil(graphemes.length / 2), 0, ' ');
  const broken = fitText(graphemes.join(''), box, box.maxFontSize);
  return broken.fontSize > fitted.fontSize ? broken : fitted;
}

/** Print renderers may run no scripts, so the size is estimated and not measured. */
export function renderFittedText(text: string, box: TextBox): Html {
  const { lines, fontSize } = fitLegibly(text, box);
  const style = `font-size: ${fontSize.toFixed(1)}px; line-height: ${FITTED_LINE_HEIGHT}`;
  return html`<bdi class="fitted" style="${style}">${lines.join('\n')}</bdi>`;
}
