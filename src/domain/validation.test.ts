import { buildTextSchema, buildWholeNumberSchema, parseWholeNumber } from './validation';

describe('buildTextSchema', () => {
  const schema = buildTextSchema({ maxLength: 3, requiredMessage: 'Enter a name' });

  test('cleans the text', () => {
    expect(schema.validateSync(' A\u00A0 b\n')).toBe('A b');
  });

  test('counts graphemes', () => {
    expect(schema.isValidSync('👩‍👩‍👧👩‍👩‍👧👩‍👩‍👧')).toBe(true);
  });

  test('names the limit of longer text', () => {
    expect(() => schema.validateSync('abcd')).toThrow('Use 3 characters or fewer');
  });

  test.each([undefined, '  ', '\u200D'])('requires a visible character in %j', (text) => {
    expect(() => schema.validateSync(text)).toThrow('Enter a name');
  });

  test('refuses a grapheme of more than 64 bytes', () => {
    expect(() => schema.validateSync(`x${'\u0301'.repeat(40)}`)).toThrow('too many accents');
  });
});

describe('parseWholeNumber', () => {
  test.each([
    [' 5 ', 5],
    ['+5', 5],
    ['007', 7],
    ['10.0', 10],
    ['1,000', 1000],
    ['1\u202F000', 1000],
    ['5 points', 5],
    ['５', 5],
    ['٢٥', 25],
  ])('reads %j as %d', (text, expected) => {
    expect(parseWholeNumber(text)).toBe(expected);
  });

  test.each(['', '-5', '2.5', '1.000', '1,5', '1 0', '1e3', '0x10', 'five'])('does not guess at %j', (text) => {
    expect(parseWholeNumber(text)).toBeUndefined();
  });
});

test.each(['0', '1000', '2.5', undefined])('buildWholeNumberSchema names its range for %j', (text) => {
  expect(() => buildWholeNumberSchema({ min: 1, max: 999 }).validateSync(text)).toThrow('from 1 to 999');
});
