import { getNewItemsError, parseToolItems } from './toolLists';

test('a pasted list loses its bullets, numbers and blank lines', () => {
  expect(parseToolItems('1.\tSit down\r\n\r\n  • Open  your book \n- Read\n2) Write')).toEqual([
    'Sit down',
    'Open your book',
    'Read',
    'Write',
  ]);
});

test('a number that belongs to the item is kept', () => {
  expect(parseToolItems('5 minutes of music\n2.5 laps\n-3 + 4')).toEqual(['5 minutes of music', '2.5 laps', '-3 + 4']);
});

test('too many items are refused with the room that is left', () => {
  expect(getNewItemsError(['Tag', 'Bingo', 'I spy'], 48)).toBe('A list holds 50, so there is room for 2 more');
});

test('an item that is too long is named by its line', () => {
  expect(getNewItemsError(['Tag', 'x'.repeat(201)], 0)).toBe('Line 2: Use 200 characters or fewer');
});
