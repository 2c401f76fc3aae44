import { buildStudent } from '../../test/builders';
import { parseRoster } from './roster';
import { buildStudentDrafts } from './studentDrafts';

function buildDrafts(text, edits = {}, students = []) {
  return buildStudentDrafts(parseRoster(text).names, edits, students);
}

test('the second of two equal nicknames is marked, with its initial as a suggestion', () => {
  const [first, second] = buildDrafts('Sam Patel\nSam Wright');

  expect(first.issue).toBeUndefined();
  expect(second).toMatchObject({ issue: { type: 'duplicate' }, suggestions: ['Sam W'] });
});

test('a nickname that the class already has is marked', () => {
  const [draft] = buildDrafts('ANA', {}, [buildStudent({ nickname: 'Ana' })]);

  expect(draft.issue).toEqual({ type: 'duplicate', isInClassroom: true });
});

test('two words among single first names are offered as a double name', () => {
  expect(buildDrafts('Ana\nBen\nWei Ming')[2].issue).toEqual({ type: 'doubleName', fullNickname: 'Wei Ming' });
});

test('a list of full names offers no surname as a double name', () => {
  expect(buildDrafts('Ana Ruiz\nBen Okafor').map(({ issue }) => issue)).toEqual([undefined, undefined]);
});

test.each([
  ['王小明', 'unsplitName'],
  ['AnaRuiz', 'unsplitName'],
  ['A Ruiz', 'initialOnly'],
  ['JosÃ© Ruiz', 'misencoded'],
])('%s is marked as %s', (text, type) => {
  expect(buildDrafts(text)[0].issue).toEqual({ type });
});

test('a line that is much longer than the others is marked as several students', () => {
  expect(buildDrafts('Ana Ruiz\nBen Okafor\nWren Hale, Dev Patel')[2].issue).toEqual({ type: 'severalStudents' });
});

test('a nickname over the limit is invalid rather than cut', () => {
  const nickname = 'Wolfeschlegelsteinhausen';

  expect(buildDrafts(nickname)[0]).toMatchObject({ nickname, issue: { type: 'invalid' } });
});

test('an edit follows its student when a line is inserted above', () => {
  const edits = { [buildDrafts('Ben')[0].key]: 'Benji' };

  expect(buildDrafts('Ana\nBen', edits).map(({ nickname }) => nickname)).toEqual(['Ana', 'Benji']);
});

test('removing one of two identical lines keeps the other', () => {
  const edits = { [buildDrafts('Sam\nSam')[1].key]: null };

  expect(buildDrafts('Sam\nSam', edits)).toHaveLength(1);
});
