import { buildClassroom, buildStudent } from '../../test/builders';
import { buildOverallRanking, getPodium } from './overallRanking';

function rankStudents(students) {
  return buildOverallRanking([buildClassroom({ students: students.map((student) => buildStudent(student)) })]);
}

test('spending points does not change a rank', () => {
  const ranking = rankStudents([
    { nickname: 'Ana', earnedPoints: 2 },
    { nickname: 'Ben', earnedPoints: 3, spentPoints: 3 },
  ]);

  expect(ranking.map(({ student }) => student.nickname)).toEqual(['Ben', 'Ana']);
});

test('tied students are in alphabetical order', () => {
  const ranking = rankStudents([{ nickname: 'Zoe' }, { nickname: 'Émile' }, { nickname: 'ana' }]);

  expect(ranking.map(({ student }) => student.nickname)).toEqual(['ana', 'Émile', 'Zoe']);
});

test('an archived student is not ranked', () => {
  expect(rankStudents([{ archived: true }])).toEqual([]);
});

test.each([
  { points: [9, 8, 7, 6], expectedRanks: [1, 2, 3] },
  { points: [9, 9, 7, 6], expectedRanks: [1, 1, 3] },
  { points: [9, 8, 7, 7], expectedRanks: [1, 2] },
  { points: [9, 9, 9, 9], expectedRanks: [] },
  { points: [9, 0], expectedRanks: [1] },
])('the podium for $points holds ranks $expectedRanks', ({ points, expectedRanks }) => {
  const ranking = rankStudents(points.map((earnedPoints) => ({ earnedPoints })));

  expect(getPodium(ranking).map(({ rank }) => rank)).toEqual(expectedRanks);
});
