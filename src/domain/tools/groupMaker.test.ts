import { range } from 'es-toolkit';
import fc from 'fast-check';

import { randomSourceArbitrary, PROPERTY_OPTIONS } from '../../../test/seededRandom';
import { describeGroupSizes, makeGroups } from './groupMaker';

const buildIds = (count) => range(count).map((index) => `student-${index}`);
const getSizes = (studentCount, grouping) =>
  makeGroups(buildIds(studentCount), grouping, () => 0.5).map((group) => group.length);
const studentCountArbitrary = fc.integer({ min: 1, max: 60 });
const valueArbitrary = fc.integer({ min: 2, max: 60 });
const groupingArbitrary = fc.record({ mode: fc.constantFrom('count', 'size'), value: valueArbitrary });

test('27 students into 8 groups gives three fours and five threes', () => {
  expect(getSizes(27, { mode: 'count', value: 8 })).toEqual([4, 4, 4, 3, 3, 3, 3, 3]);
});

test('an odd class in pairs has one three', () => {
  expect(getSizes(7, { mode: 'size', value: 2 })).toEqual([3, 2, 2]);
});

test('every student is in exactly one group', () => {
  fc.assert(
    fc.property(studentCountArbitrary, groupingArbitrary, randomSourceArbitrary, (count, grouping, random) => {
      expect(makeGroups(buildIds(count), grouping, random).flat().sort()).toEqual(buildIds(count).sort());
    }),
    PROPERTY_OPTIONS,
  );
});

test('group sizes differ by at most one', () => {
  fc.assert(
    fc.property(studentCountArbitrary, groupingArbitrary, (count, grouping) => {
      const sizes = getSizes(count, grouping);

      expect(Math.max(...sizes) - Math.min(...sizes)).toBeLessThanOrEqual(1);
    }),
    PROPERTY_OPTIONS,
  );
});

test('grouping by size leaves nobody alone', () => {
  fc.assert(
    fc.property(fc.integer({ min: 2, max: 60 }), valueArbitrary, (count, value) => {
      expect(Math.min(...getSizes(count, { mode: 'size', value }))).toBeGreaterThan(1);
    }),
    PROPERTY_OPTIONS,
  );
});

test('grouping by count makes no empty group', () => {
  expect(getSizes(3, { mode: 'count', value: 5 })).toEqual([1, 1, 1]);
});

test('the random source decides who shares a group', () => {
  const sortKeys = [0.1, 0.3, 0.2, 0.4];

  expect(makeGroups(['a', 'b', 'c', 'd'], { mode: 'count', value: 2 }, () => sortKeys.shift())).toEqual([
    ['a', 'b'],
    ['c', 'd'],
  ]);
});

test('uneven groups are described by both sizes', () => {
  expect(describeGroupSizes(27, { mode: 'count', value: 8 })).toBe('8 groups of 3 or 4');
});
