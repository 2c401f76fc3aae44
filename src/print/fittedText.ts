import { sumBy } from 'es-toolkit';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

import type { Size } from '@/domain/geometry';

import { html, type Html } from './html';

const LINE_HEIGHT = 1.1;
/** Two lines rarely break in the middle, so each holds less than half of what its width allows. */
const TWO_LINE_EFFICIENCY = 0.8;

export interface TextBox extends Size {
  maxFontSize: number;
}

/** In em, and no less than in Atkinson Hyperlegible Bold. Other scripts and emoji fall back to wider fonts. */
function estimateGraphemeWidth(grapheme: string): number {
  if (/^[MWmw@%]/.test(grapheme)) return 0.98;
  if (/^[ijlrtfI.,'’ !-]/.test(grapheme)) return 0.42;
  if (/^[a-z]/.test(grapheme.normalize('NFD'))) return 0.62;
  if (/^[\u0020-\u06FF]/.test(grapheme)) return 0.8;
  return 1.3;
}

/** Returns the largest font size at which `text` fits `box` on one or two lines. */
export function fitFontSize(text: string, { width, height, maxFontSize }: TextBox): number {
  const textWidth = sumBy([...splitGraphemes(text)], estimateGraphemeWidth);
  const oneLineSize = Math.min(width / textWidth, height / LINE_HEIGHT);
  const twoLineSize = Math.min((2 * TWO_LINE_EFFICIENCY * width) / textWidth, height / (2 * LINE_HEIGHT));
  return Math.floor(10 * Math.min(maxFontSize, Math.max(oneLineSize, twoLineSize))) / 10;
}

/** Print renderers may run no scripts, so the size is estimated and not measured. */
export function renderFittedText(text: string, box: TextBox): Html {
  const style = `display: block; font-size: ${fitFontSize(text, box)}px; line-height: ${LINE_HEIGHT}`;
  return html`<span class="fitted" style="${style}"><bdi>${text}</bdi></span>`;
}
