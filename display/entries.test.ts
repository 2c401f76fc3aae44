import { buildEntries, getPointGains } from './entries';

function buildStudent(nickname, earnedPoints) {
  return { nickname, avatarId: 'fox-1', earnedPoints };
}

test('students are in alphabetical order whatever their points', () => {
  const entries = buildEntries([buildStudent('Zoe', 9), buildStudent('Émile', 5), buildStudent('ana', 0)]);

  expect(entries.map(({ nickname }) => nickname)).toEqual(['ana', 'Émile', 'Zoe']);
});

test('of two students with one nickname and avatar, only the awarded one gains', () => {
  const previousEntries = buildEntries([buildStudent('Sam', 1), buildStudent('Sam', 4)]);
  const entries = buildEntries([buildStudent('Sam', 1), buildStudent('Sam', 6)]);

  expect(getPointGains(previousEntries, entries)).toEqual(new Map([[entries[1].key, 2]]));
});

test('a restored student’s total is no gain', () => {
  expect(getPointGains([], buildEntries([buildStudent('Ana', 12)])).size).toBe(0);
});
