import { filterByQuery, normalizeSearchText } from './search';

test.each([
  ['zoe', 'Zoë'],
  ['ZOË', 'Zoe'],
  ['lukasz', 'Łukasz'],
  ['nguyen', 'Nguyễn'],
  ['darcy', 'D’Arcy'],
  ['ναταλια', 'Ναταλία'],
  ['  4b   ana ', 'Ana 4B'],
  ['(', 'Sam (B)'],
])('"%s" finds "%s" and nothing else', (query, text) => {
  const [match, other] = [text, 'Ben 4B'].map((value) => ({ searchText: normalizeSearchText(value) }));

  expect(filterByQuery([match, other], query)).toEqual([match]);
});
