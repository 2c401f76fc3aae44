import { addCachedResult, MAX_CACHE_LENGTH } from './resultCache';

function buildResult(key: string, data = '') {
  return { key, period: { to: '2026-06-08' }, loadedAt: 0, data };
}

test('a result replaces the one with its key', () => {
  const cache = [buildResult('a'), buildResult('b', 'old')];

  expect(addCachedResult(cache, buildResult('b', 'new'))).toEqual([buildResult('b', 'new'), buildResult('a')]);
});

test('the oldest results are dropped when the cache is full', () => {
  const data = 'x'.repeat(MAX_CACHE_LENGTH * 0.4);

  const cache = addCachedResult([buildResult('b', data), buildResult('a', data)], buildResult('c', data));

  expect(cache.map(({ key }) => key)).toEqual(['c', 'b']);
});
