import { chunk, range, uniq } from 'es-toolkit';
import fc from 'fast-check';

import { randomSourceArbitrary, PROPERTY_OPTIONS } from '../../../test/seededRandom';
import { INITIAL_PICKER_ROUND, pickStudent, resetRound } from './namePicker';

const buildIds = (count) => range(count).map((index) => `student-${index}`);
const studentIdsArbitrary = fc.integer({ min: 2, max: 60 }).map(buildIds);

function pickRepeatedly(attendances, random) {
  let round = INITIAL_PICKER_ROUND;
  return attendances.map((presentIds) => {
    round = pickStudent(round, presentIds, random);
    return round.lastPickedId;
  });
}

test('every round picks each student exactly once', () => {
  fc.assert(
    fc.property(studentIdsArbitrary, randomSourceArbitrary, (studentIds, random) => {
      const pickedIds = pickRepeatedly(Array(3 * studentIds.length).fill(studentIds), random);

      for (const roundIds of chunk(pickedIds, studentIds.length))
        expect(new Set(roundIds)).toEqual(new Set(studentIds));
    }),
    PROPERTY_OPTIONS,
  );
});

test('a new round does not open with the last name', () => {
  fc.assert(
    fc.property(studentIdsArbitrary, randomSourceArbitrary, (studentIds, random) => {
      const pickedIds = pickRepeatedly(Array(studentIds.length + 1).fill(studentIds), random);

      expect(pickedIds.at(-1)).not.toBe(pickedIds.at(-2));
    }),
    PROPERTY_OPTIONS,
  );
});

test('a reset round does not open with the last name', () => {
  fc.assert(
    fc.property(studentIdsArbitrary, randomSourceArbitrary, (studentIds, random) => {
      const round = pickStudent(INITIAL_PICKER_ROUND, studentIds, random);

      expect(pickStudent(resetRound(round), studentIds, random).lastPickedId).not.toBe(round.lastPickedId);
    }),
    PROPERTY_OPTIONS,
  );
});

describe('with attendance changing between picks', () => {
  const attendancesArbitrary = fc.array(fc.subarray(buildIds(8), { minLength: 1 }), { minLength: 20, maxLength: 40 });

  test('only a present student is picked', () => {
    fc.assert(
      fc.property(attendancesArbitrary, randomSourceArbitrary, (attendances, random) => {
        pickRepeatedly(attendances, random).forEach((pickedId, index) =>
          expect(attendances[index]).toContain(pickedId),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('nobody is picked again while a present student is waiting', () => {
    fc.assert(
      fc.property(attendancesArbitrary, randomSourceArbitrary, (attendances, random) => {
        let roundIds = [];
        pickRepeatedly(attendances, random).forEach((pickedId, index) => {
          const isRoundComplete = attendances[index].every((id) => roundIds.includes(id));
          roundIds = isRoundComplete ? [pickedId] : [...roundIds, pickedId];
          expect(roundIds).toEqual(uniq(roundIds));
        });
      }),
      PROPERTY_OPTIONS,
    );
  });
});

test('a class of one picks that student every time', () => {
  expect(pickRepeatedly([['ana'], ['ana']], () => 0.5)).toEqual(['ana', 'ana']);
});
