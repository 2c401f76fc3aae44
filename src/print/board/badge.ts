import { DIGIT_WIDTH } from '@/domain/textFit';

import { html, type Html } from '../html';

/** In em, for both sides. */
const PADDING_WIDTH = 0.8;

export function getBadgeWidth(points: number, fontSize: number): number {
  return (Math.max(2, String(points).length) * DIGIT_WIDTH + PADDING_WIDTH) * fontSize;
}

export function renderBadge(points: number, style: string): Html {
  return html`<span class="number badge" style="${style}">${points}</span>`;
}
