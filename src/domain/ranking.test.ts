import { rankByPoints } from './ranking';

test('equal points share a rank, and the next rank skips them', () => {
  const ranking = rankByPoints([3, 9, 1, 3], (points) => points);

  expect(ranking.map(({ item, rank }) => [item, rank])).toEqual([
    [9, 1],
    [3, 2],
    [3, 2],
    [1, 4],
  ]);
});
