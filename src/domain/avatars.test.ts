import fc from 'fast-check';

import { CREATURES } from '@/constants/avatars';
import { MAX_STUDENTS_PER_CLASSROOM } from '@/constants/limits';

import { formatAvatarId, parseAvatarId, pickAvatarId } from './avatars';

const avatarId = fc
  .record({ creature: fc.constantFrom(...CREATURES), colourIndex: fc.integer({ min: 0, max: 5 }) })
  .map(formatAvatarId);
const getCreature = (id) => parseAvatarId(id).creature;

test('a new student gets a creature that the class lacks, while one is left', () => {
  fc.assert(
    fc.property(fc.array(avatarId, { maxLength: CREATURES.length - 1, size: 'max' }), (takenIds) => {
      expect(takenIds.map(getCreature)).not.toContain(getCreature(pickAvatarId(takenIds)));
    }),
  );
});

test('a new student never gets another student’s avatar', () => {
  fc.assert(
    fc.property(fc.array(avatarId, { maxLength: MAX_STUDENTS_PER_CLASSROOM, size: 'max' }), (takenIds) => {
      expect(takenIds).not.toContain(pickAvatarId(takenIds));
    }),
  );
});

test('an unknown avatar is drawn as the first creature and colour', () => {
  expect(parseAvatarId('dragon-9')).toEqual({ creature: 'fox', colourIndex: 0 });
});
