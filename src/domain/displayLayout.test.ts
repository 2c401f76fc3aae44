import fc from 'fast-check';

import { findMisplacedRectangles } from '../../test/rectangles';
import { computeDisplayLayout, PILL_PROPORTIONS } from './displayLayout';

const frames = fc.record({ width: fc.integer({ min: 160, max: 3840 }), height: fc.integer({ min: 60, max: 2160 }) });
// From one narrow letter and two digits, to 20 emoji and five digits.
const textWidthLists = fc.array(fc.double({ min: 1.5, max: 29, noNaN: true }), {
  minLength: 1,
  maxLength: 60,
  size: 'max',
});

test('every student has a pill of their own inside any frame', () => {
  fc.assert(
    fc.property(frames, textWidthLists, (frame, textWidths) => {
      const { pills } = computeDisplayLayout(frame, textWidths);

      expect(pills).toHaveLength(textWidths.length);
      expect(findMisplacedRectangles(pills, frame)).toEqual([]);
    }),
  );
});

test('every pill is wide enough for its text', () => {
  fc.assert(
    fc.property(frames, textWidthLists, (frame, textWidths) =>
      computeDisplayLayout(frame, textWidths).pills.every(({ width, height }, index) => {
        const requiredWidth = height * (PILL_PROPORTIONS.fixedWidth + PILL_PROPORTIONS.fontSize * textWidths[index]);
        return width >= requiredWidth - 1e-6;
      }),
    ),
  );
});

test('27 students cover only the bottom fifth of a full screen', () => {
  const { pills } = computeDisplayLayout({ width: 1600, height: 900 }, Array(27).fill(3.8));

  expect(pills[0].top).toBeGreaterThan(720);
});

test('a strip leaves out the class total', () => {
  expect(computeDisplayLayout({ width: 1280, height: 120 }, Array(30).fill(3.8)).hasClassTotal).toBe(false);
});

test('a frame with no size has no pills', () => {
  expect(computeDisplayLayout({ width: 0, height: 0 }, [3.8]).pills).toEqual([]);
});

test('60 students leave most of a projected lesson visible', () => {
  const { pills } = computeDisplayLayout({ width: 1280, height: 720 }, Array(60).fill(5.5));

  expect(pills[0].top).toBeGreaterThan(360);
});
