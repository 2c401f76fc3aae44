import fc from 'fast-check';
import Papa from 'papaparse';

import { ROSTER_LISTS } from '../../test/fixtures/rosterLists';
import ROSTER_SAMPLES from '../../test/fixtures/rosterSamples.json';
import { findUnansweredQuestion, parseRoster } from './roster';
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

test.each([
  ['two columns of uncommon names', 'Adeyemi\tFolake\nHale\tWren', 'column'],
  ['three students on each line', 'Ana, Ben, Cleo\nDev, Elsie, Finn\nGrace, Hugo, Isla', 'column'],
  ['students beside their parents', 'Wren Hale\tTom Hale\nIdris Bell\tEmma Bell', 'column'],
  ['three words on the only line', 'Ana Ben Cleo', 'wordGrouping'],
  ['two full names on one of the lines', 'Ana Ruiz Ben Okafor\nCleo Marsh', 'wordGrouping'],
  ['uncommon full names', 'Adeyemi Folake\nKowalczyk Zbigniew', 'nameOrder'],
  ['uncommon full names under a header', 'Student,Year\nAziz Tariq,4\nHale Wren,4', 'nameOrder'],
])('the teacher is asked about %s', (_name, text, expectedQuestion) => {
  expect(findUnansweredQuestion(parseRoster(text))).toBe(expectedQuestion);
});

test.each([
  ['first names', 'Tariq\nWren\nWei Ming'],
  ['one full name', 'Tariq Aziz'],
  ['one surname with particles', 'Cleo van der Berg'],
  ['common full names', 'Ana Ruiz\nBen Okafor\nWren Hale'],
  ['surnames before commas', 'Ruiz, Ana\nOkafor, Ben'],
  ['a first-name column', 'Surname,Forename\nAziz,Tariq\nHale,Wren'],
])('the teacher is not asked about %s', (_name, text) => {
  expect(findUnansweredQuestion(parseRoster(text))).toBeUndefined();
});

test.each([
  ['wholeCell', ['Tariq']],
  ['singleWords', ['Tariq', 'Wren', 'Idris', 'Aino']],
  ['wordPairs', ['Tariq', 'Idris']],
])('the word grouping %s decides where a name ends', (wordGrouping, expectedNicknames) => {
  expect(parseRoster('Tariq Wren Idris Aino', { wordGrouping }).nicknames).toEqual(expectedNicknames);
});

test.each(['aruiz\nbokafor', 'Ruiz A\nOkafor B', 'Ruiz (Ana)\nOkafor (Ben)'])('%j is unconfirmed', (text) => {
  expect(parseRoster(text).isUnconfirmed).toBe(true);
});

test('a list with a common first name is confirmed', () => {
  expect(parseRoster('Wren\nAna').isUnconfirmed).toBe(false);
});

test('the chosen column replaces the inferred one', () => {
  expect(parseRoster('Adeyemi\tFolake\nHale\tWren', { column: 1 }).nicknames).toEqual(['Folake', 'Wren']);
});

test('a chosen column that the text no longer has is ignored', () => {
  expect(parseRoster('Ana\nBen', { column: 3 }).nicknames).toEqual(['Ana', 'Ben']);
});

test('with surnames first, no word of a double surname is taken', () => {
  expect(parseRoster('García López Itzel\nHale Wren', { nameOrder: 'surnameFirst' }).nicknames).toEqual([
    'Itzel',
    'Wren',
  ]);
});

test('the name order is no question for a list of first names', () => {
  expect(parseRoster('Ana\nSam P').questions.nameOrder).toBeUndefined();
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

  test('a title before an email address gives no student', () => {
    expect(parseRoster(',Mr a@example.test\t').nicknames).toEqual([]);
  });

  test('an email address that starts with an emoji gives no student', () => {
    expect(parseRoster('🦊a@example.test').nicknames).toEqual([]);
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
