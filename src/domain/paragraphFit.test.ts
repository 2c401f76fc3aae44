import { fitParagraph } from './paragraphFit';
import { estimateTextWidth } from './textFit';

const RANGE = { min: 10, max: 100 };

test('short text takes the maximum size', () => {
  expect(fitParagraph('Ana', { width: 1000, height: 200 }, RANGE)).toBe(100);
});

test('a long word shrinks until it fits on one line', () => {
  const fontSize = fitParagraph('Bartholomew', { width: 200, height: 1000 }, RANGE);

  expect(fontSize * estimateTextWidth('Bartholomew')).toBeLessThanOrEqual(200);
});

test('a taller box gives a sentence a larger size', () => {
  const fitToHeight = (height) => fitParagraph('Put your reading book away', { width: 300, height }, RANGE);

  expect(fitToHeight(200)).toBeGreaterThan(fitToHeight(50));
});
