import { buildReward, buildStudent } from '../../test/builders';
import { canAfford, describeShortfall } from './rewards';

const reward = buildReward({ cost: 5 });

test('a balance equal to the cost is enough', () => {
  expect(canAfford(buildStudent({ earnedPoints: 8, spentPoints: 3 }), reward)).toBe(true);
});

test('the shortfall includes a deficit, and the balance is not negative', () => {
  const student = buildStudent({ earnedPoints: 1, spentPoints: 3 });

  expect(describeShortfall([student], reward)).toBe('Ana has 0 and needs 7 more.');
});

test('only the students who cannot afford the reward are named', () => {
  const students = [
    buildStudent({ earnedPoints: 5 }),
    buildStudent({ nickname: 'Ben' }),
    buildStudent({ nickname: 'Cleo' }),
  ];

  expect(describeShortfall(students, reward)).toBe('Ben and Cleo have fewer than 5.');
});
