import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { buildClassroom } from '../../../test/builders';
import { fillField, pressControl } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

async function pasteList(text, classroom = buildClassroom({ students: [] })) {
  const { server } = await renderApp({ path: '/classes/:classId/add-students', classrooms: [classroom] });
  await fillField('Class list', text);
  const expectNicknames = (nicknames) =>
    waitFor(() =>
      expect(server.getClassroom(classroom.id).students.map(({ nickname }) => nickname)).toEqual(nicknames),
    );
  return { server, expectNicknames };
}

test('surnames, email addresses and ids reach neither storage nor the server', async () => {
  const { server, expectNicknames } = await pasteList('Surname,Forename,Email,ID\nRuiz,Ana,mail@school.test,PUPIL-771');

  await pressControl('Add 1 student');

  await expectNicknames(['Ana']);
  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify([storedEntries, server.requests, server.operations])).not.toMatch(/Ruiz|school\.test|PUPIL/);
});

test('a double name can be kept', async () => {
  const { expectNicknames } = await pasteList('Ana\nMary Jane');

  await pressControl('Keep Mary Jane');
  await pressControl('Add 2 students');

  await expectNicknames(['Ana', 'Mary Jane']);
});

test('a repeated first name can take the surname’s initial', async () => {
  const { expectNicknames } = await pasteList('Sam Patel\nSam Wright');

  await pressControl('Rename Sam, There’s another Sam');
  await pressControl('Sam W', 'radio');
  await pressControl('Done');
  await pressControl('Add 2 students');

  await expectNicknames(['Sam', 'Sam W']);
});

test('a removed student is not added', async () => {
  const { expectNicknames } = await pasteList('Ana\nBen');

  await pressControl('Remove Ana');
  await pressControl('Add 1 student');

  await expectNicknames(['Ben']);
});

test('pasting the whole list again can add only the newcomer', async () => {
  const { expectNicknames } = await pasteList('Ana\nBen\nCleo', buildClassroom());

  await pressControl('Leave out');
  await pressControl('Add 1 student');

  await expectNicknames(['Ana', 'Ben', 'Cleo']);
});

test('an ambiguous list cannot be added before its column is chosen', async () => {
  await pasteList('Adeyemi\tFolake\nHale\tWren');

  expect(screen.getByRole('button', { name: 'Add students' })).toBeDisabled();
});

test('the column chosen for one list is not applied to the next', async () => {
  const { expectNicknames } = await pasteList('Adeyemi\tFolake\nHale\tWren');

  await pressControl('Folake, Wren', 'radio');
  await fillField('Class list', 'Ana\tRuiz\nBen\tOkafor');
  await pressControl('Add 2 students');

  await expectNicknames(['Ana', 'Ben']);
});

test('the teacher picks the column of an ambiguous list', async () => {
  const { expectNicknames } = await pasteList('Adeyemi\tFolake\nHale\tWren');

  await pressControl('Folake, Wren', 'radio');
  await pressControl('Add 2 students');

  await expectNicknames(['Folake', 'Wren']);
});

test('the teacher says that surnames come first', async () => {
  const { expectNicknames } = await pasteList('Adeyemi Folake\nHale Wren');

  await pressControl('Folake, Wren, Surname first', 'radio');
  await pressControl('Add 2 students');

  await expectNicknames(['Folake', 'Wren']);
});

test('an inferred name order can be changed', async () => {
  const { expectNicknames } = await pasteList('James Wren\nThomas Idris');

  await pressControl('First name first, Change');
  await pressControl('Wren, Idris, Surname first', 'radio');
  await pressControl('Add 2 students');

  await expectNicknames(['Wren', 'Idris']);
});

test('the teacher says that each word is a student', async () => {
  const { expectNicknames } = await pasteList('Ana Ben Cleo');

  await pressControl('Ana, Ben, Cleo, First names only', 'radio');
  await pressControl('Add 3 students');

  await expectNicknames(['Ana', 'Ben', 'Cleo']);
});

test('pasting several lines closes the keyboard, which would hide the preview', async () => {
  await pasteList('');
  jest.spyOn(Keyboard, 'isVisible').mockReturnValueOnce(true);
  const dismiss = jest.spyOn(Keyboard, 'dismiss');

  await fillField('Class list', 'Ana\nBen\nCleo');

  expect(dismiss).toHaveBeenCalledTimes(1);
});

test('more than 60 students are refused with the limit', async () => {
  await pasteList('Ana\n'.repeat(61));

  expect(screen.getByText(/up to 60 students/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add 61 students' })).toBeDisabled();
});
