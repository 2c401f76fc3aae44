import fc from 'fast-check';
import { sum, uniq } from 'es-toolkit';

import { findMisplacedRectangles } from '../../../test/rectangles';
import { computeFrameLayout } from './frameLayout';
import { computeGroupLayouts } from './groupLayout';
import { computeGridLayout, computeListLayout } from './tileLayout';

const boardSizes = fc
  .record({ width: fc.integer({ min: 320, max: 3840 }), height: fc.integer({ min: 280, max: 2160 }) })
  .map((screenSize) => computeFrameLayout(screenSize).boardSize);
const studentCounts = fc.integer({ min: 1, max: 60 });
// Deals up to 60 students to 20 groups and the column of ungrouped students.
const groupSizeLists = fc
  .integer({ min: 0, max: 20 })
  .chain((max) => fc.array(fc.nat({ max }), { minLength: 1, maxLength: 60, size: 'max' }))
  .map((groupIndexes) => uniq(groupIndexes).map((index) => groupIndexes.filter((other) => other === index).length));

test.each([computeGridLayout, computeListLayout])('%p fits 1 to 60 students on any screen', (computeLayout) => {
  fc.assert(
    fc.property(boardSizes, studentCounts, (boardSize, studentCount) => {
      const { tiles } = computeLayout(boardSize, studentCount);

      expect(tiles).toHaveLength(studentCount);
      expect(findMisplacedRectangles(tiles, boardSize)).toEqual([]);
    }),
  );
});

test('group columns fit 1 to 60 students in any groups on any screen', () => {
  fc.assert(
    fc.property(boardSizes, groupSizeLists, (boardSize, groupSizes) => {
      const rectangles = computeGroupLayouts(boardSize, groupSizes).flatMap(({ header, tiles }) => [header, ...tiles]);

      expect(rectangles).toHaveLength(groupSizes.length + sum(groupSizes));
      expect(findMisplacedRectangles(rectangles, boardSize)).toEqual([]);
    }),
  );
});

test('30 students on a projector stand in ten columns', () => {
  const { tiles } = computeGridLayout(computeFrameLayout({ width: 1600, height: 900 }).boardSize, 30);

  expect(uniq(tiles.map(({ left }) => left))).toHaveLength(10);
});

test('60 students on a phone get rows, which have larger nicknames than cards', () => {
  expect(computeGridLayout(computeFrameLayout({ width: 360, height: 600 }).boardSize, 60).shape).toBe('row');
});
