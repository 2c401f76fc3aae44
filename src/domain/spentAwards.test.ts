import { buildClassroom, buildRedemption, buildStudent } from '../../test/builders';
import { findSpentAwards } from './spentAwards';

const ana = buildStudent({ earnedPoints: 10, spentPoints: 9 });
const [latest, earlier, earliest] = [2, 3, 4].map((cost) => buildRedemption({ studentId: ana.id, cost }));

function findCoveringRedemptions(points, recentRedemptions, entries = []) {
  const classroom = buildClassroom({ students: [ana], recentRedemptions });
  return findSpentAwards(classroom, { studentIds: [ana.id], points }, entries).map(({ redemptions }) => redemptions);
}

test('an award that the balance covers is not spent', () => {
  expect(findCoveringRedemptions(1, [latest, earlier, earliest])).toEqual([]);
});

test('the fewest of the latest redemptions cover the shortfall', () => {
  expect(findCoveringRedemptions(5, [latest, earlier, earliest])).toEqual([[latest, earlier]]);
});

test('a revoked redemption covers nothing', () => {
  expect(findCoveringRedemptions(2, [{ ...latest, revoked: true }, earlier])).toEqual([[earlier]]);
});

test('a redemption older than the snapshot is taken from the loaded entries', () => {
  expect(findCoveringRedemptions(2, [], [{ type: 'redemption', redemption: earliest }])).toEqual([[earliest]]);
});
