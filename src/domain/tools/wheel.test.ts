import fc from 'fast-check';

import { randomSourceArbitrary, PROPERTY_OPTIONS } from '../../../test/seededRandom';
import { planSpin } from './wheel';

const rotationArbitrary = fc.double({ min: 0, max: 1_000_000, noNaN: true });
const itemCountArbitrary = fc.integer({ min: 2, max: 50 });

/** Returns how far the winner's centre is from the pointer, in segments. */
function getPointerOffset({ winnerIndex, finalRotation }, itemCount) {
  const angle = ((winnerIndex * 360) / itemCount + finalRotation) % 360;
  return (Math.min(angle, 360 - angle) * itemCount) / 360;
}

test('the wheel stops with the pointer well inside the winning segment', () => {
  fc.assert(
    fc.property(rotationArbitrary, itemCountArbitrary, randomSourceArbitrary, (rotation, itemCount, random) => {
      expect(getPointerOffset(planSpin(rotation, itemCount, random), itemCount)).toBeLessThan(0.31);
    }),
    PROPERTY_OPTIONS,
  );
});

test('every spin turns forwards several times', () => {
  fc.assert(
    fc.property(rotationArbitrary, itemCountArbitrary, randomSourceArbitrary, (rotation, itemCount, random) => {
      expect(planSpin(rotation, itemCount, random).finalRotation - rotation).toBeGreaterThan(4 * 360);
    }),
    PROPERTY_OPTIONS,
  );
});

test('each item wins for an equal share of the random range', () => {
  const winnerIndexes = [0, 0.249, 0.25, 0.499, 0.5, 0.749, 0.75, 0.999].map(
    (value) => planSpin(0, 4, () => value).winnerIndex,
  );

  expect(winnerIndexes).toEqual([0, 0, 1, 1, 2, 2, 3, 3]);
});
