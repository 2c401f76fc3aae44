import { cleanText, countCharacters } from './text';

test.each([
  ['e\u0301', 1],
  ['👨‍👩‍👧‍👦', 1],
  ['🇬🇧🇫🇷', 2],
  ['小明', 2],
])('%s counts as %d characters', (text, expected) => {
  expect(countCharacters(text)).toBe(expected);
});

test.each(['Jo "JJ"', "D'Arcy", '<Sam>', '=Max', '小明', 'ليلى', '👩‍🚀', 'علی\u200Cرضا'])(
  '%s survives cleaning',
  (text) => {
    expect(cleanText(text)).toBe(text);
  },
);

test.each([
  ['whitespace', '\uFEFF Mary\u00A0\t Jo\r\n', 'Mary Jo'],
  ['invisible characters', 'A\u0000n\u200Ba', 'Ana'],
  ['half an emoji', 'Ana \uD83D', 'Ana'],
  ['a combining accent', 'Zoe\u0308', 'Zoë'],
])('cleaning normalises %s', (_description, text, expected) => {
  expect(cleanText(text)).toBe(expected);
});
