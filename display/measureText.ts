import type { DisplayStudent } from './entries';

const REFERENCE_FONT_SIZE = 100;
const NICKNAME_FONT = `700 ${REFERENCE_FONT_SIZE}px "Atkinson Hyperlegible", sans-serif`;
const POINTS_FONT = `800 ${REFERENCE_FONT_SIZE}px Nunito, sans-serif`;

const context = document.createElement('canvas').getContext('2d');

function measureWidth(text: string, font: string): number {
  if (!context) throw new Error('The browser has no 2D canvas context');
  context.font = font;
  return context.measureText(text).width / REFERENCE_FONT_SIZE;
}

/** Settles when measurements use the page's own fonts, or when those have failed to load. */
export function loadFonts(): Promise<unknown> {
  return Promise.allSettled([document.fonts.load(NICKNAME_FONT), document.fonts.load(POINTS_FONT)]);
}

/** Returns the width of a student's text, as a multiple of the font size. */
export function measureStudentText({ nickname, earnedPoints }: DisplayStudent): number {
  // Two digits at least, so that the pills do not move when a total reaches 10.
  return measureWidth(nickname, NICKNAME_FONT) + measureWidth(String(earnedPoints).padStart(2, '0'), POINTS_FONT);
}
