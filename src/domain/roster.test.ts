import fc from 'fast-check';
import Papa from 'papaparse';

import { ROSTER_LISTS } from '../../test/fixtures/rosterLists';
import ROSTER_SAMPLES from '../../test/fixtures/rosterSamples.json';
import { parseRoster } from './roster';
import { cleanText } from './text';

test.each(ROSTER_SAMPLES)('reads $name', ({ text, expectedNicknames }) => {
  expect(parseRoster(text).nicknames).toEqual(expectedNicknames);
});

test.each(ROSTER_LISTS)('reads %s', (_name, text, expectedNicknames) => {
  expect(parseRoster(text).nicknames).toEqual(expectedNicknames);
});

test('a list without a name column gets an error that says so', () => {
  expect(parseRoster('ID,Username\n1,aruiz').error).toMatch(/name column/);
});

test('blank text is not an error', () => {
  expect(parseRoster(' \n')).toMatchObject({ nicknames: [], error: undefined });
});

test('the lines that gave no student are reported', () => {
  expect(parseRoster('Class 4B\nAna\nMrs Lane').skippedLines).toEqual(['Class 4B', 'Mrs Lane']);
});

test('two columns of uncommon names are ambiguous', () => {
  expect(parseRoster('Adeyemi\tFolake\nHale\tWren').isColumnAmbiguous).toBe(true);
});

test('the chosen column replaces the inferred one', () => {
  expect(parseRoster('Adeyemi\tFolake\nHale\tWren', { column: 1 }).nicknames).toEqual(['Folake', 'Wren']);
});

test('a chosen column that the text no longer has is ignored', () => {
  expect(parseRoster('Ana\nBen', { column: 3 }).nicknames).toEqual(['Ana', 'Ben']);
});

test('with surnames first, no word of a double surname is taken', () => {
  expect(parseRoster('García López Itzel\nHale Wren', { isSurnameFirst: true }).nicknames).toEqual(['Itzel', 'Wren']);
});

test('the name order is no question for a list of first names', () => {
  expect(parseRoster('Ana\nSam P').dependsOnNameOrder).toBe(false);
});

describe('properties', () => {
  const person = fc.record({
    'First name': fc.constantFrom('Ana', 'Folake', 'Søren', "D'Arcy", 'Anne-Marie', '小明', 'ليلى'),
    Surname: fc.constantFrom('Ruiz', 'van der Berg', 'James', 'Page', 'O’Neill', 'Smith, Jr.'),
    Email: fc.emailAddress(),
    'Student ID': fc.nat().map(String),
  });

  test('an export gives its first names, whatever the column order, delimiter, quoting and line ends', () => {
    const columns = fc.shuffledSubarray(['First name', 'Surname', 'Email', 'Student ID'], { minLength: 4 });
    const format = fc.record({
      columns,
      delimiter: fc.constantFrom(',', ';', '\t'),
      newline: fc.constantFrom('\n', '\r\n', '\r'),
      quotes: fc.boolean(),
    });

    fc.assert(
      fc.property(fc.array(person, { minLength: 1 }), format, (people, config) => {
        expect(parseRoster(Papa.unparse(people, config)).nicknames).toEqual(people.map((row) => row['First name']));
      }),
    );
  });

  test('any text gives clean nicknames that hold no email address', () => {
    const token = fc.oneof(
      fc.constantFrom('Ana', ' ', ',', ';', '\t', '\n', '"', '(', ')', ': ', 'Name', 'Mr ', 'a@example.test'),
      fc.string({ unit: 'binary', maxLength: 3 }),
    );

    fc.assert(
      fc.property(fc.array(token, { maxLength: 30, size: 'max' }), (tokens) => {
        for (const nickname of parseRoster(tokens.join('')).nicknames) {
          expect(nickname).toBe(cleanText(nickname));
          expect(nickname).toMatch(/^[^@]+$/);
        }
      }),
    );
  });
});
