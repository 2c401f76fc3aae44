import { renderHook } from '@testing-library/react-native';

import { useProgressiveList } from './useProgressiveList';

function recordRenderedLists(items: string[], initialCount: number) {
  const renderedLists: string[][] = [];
  renderHook(() => renderedLists.push(useProgressiveList(items, initialCount)));
  return renderedLists;
}

test('a long list renders its first initialCount items, and then all of them', () => {
  expect(recordRenderedLists(['Ana', 'Ben', 'Cai'], 2)).toEqual([
    ['Ana', 'Ben'],
    ['Ana', 'Ben', 'Cai'],
  ]);
});

test('a list within initialCount is complete on its first render', () => {
  expect(recordRenderedLists(['Ana', 'Ben'], 2)[0]).toEqual(['Ana', 'Ben']);
});
