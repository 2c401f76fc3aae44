import { screen, waitFor } from '@testing-library/react-native';

import { buildBehaviour, buildClassroom, buildMember, buildStudent } from '../../../test/builders';
import { fillField, pressControl } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

const getCreatedBehaviourNames = (server) =>
  server.operations.filter(({ type }) => type === 'create_behaviour').map(({ name }) => name);

test('a class’s card totals the earned points of its current students', async () => {
  const students = [
    buildStudent({ earnedPoints: 7, spentPoints: 5 }),
    buildStudent({ earnedPoints: 9, archived: true }),
  ];
  await renderApp({ classrooms: [buildClassroom({ students })] });

  expect(await screen.findByRole('button', { name: '4B, 1 student, 7 points' })).toBeOnTheScreen();
});

test('another teacher’s class is marked as co-taught', async () => {
  const members = [buildMember({ teacherId: 'owner-id' }), buildMember({ role: 'coteacher' })];
  await renderApp({ classrooms: [buildClassroom({ members })] });

  expect(await screen.findByText('You co-teach')).toBeOnTheScreen();
});

test('a teacher with classes can enter an invitation code', async () => {
  await renderApp();

  await pressControl('I have an invitation code');

  expect(await screen.findByLabelText('Invitation code')).toBeOnTheScreen();
});

test('the first class is created with the default set', async () => {
  const { server } = await renderApp({ classrooms: [] });

  await pressControl('Create a class');
  await fillField('Class name', ' 4B ');
  await pressControl('Create class');

  await waitFor(() => expect(getCreatedBehaviourNames(server)).toHaveLength(6));
  expect(server.operations[0]).toMatchObject({ type: 'create_classroom', name: '4B' });
});

test('a new class can copy another class’s behaviours', async () => {
  const behaviours = [buildBehaviour({ name: 'Singing' }), buildBehaviour({ name: 'Retired', archived: true })];
  const { server } = await renderApp({ path: '/classes/new', classrooms: [buildClassroom({ behaviours })] });

  await fillField('Class name', '5A');
  await pressControl('More sets, or copy a class');
  await pressControl(/^Copy from 4B/, 'radio');
  await pressControl('Create class');

  await waitFor(() => expect(getCreatedBehaviourNames(server)).toEqual(['Singing']));
});

test('a class without a name is not created', async () => {
  const { server } = await renderApp({ path: '/classes/new' });

  await pressControl('Create class');

  expect(await screen.findByText('Give the class a name')).toBeOnTheScreen();
  expect(server.operations).toEqual([]);
});

test('a 51st class is refused with the limit', async () => {
  await renderApp({ classrooms: Array.from({ length: 50 }, () => buildClassroom({ students: [] })) });

  await pressControl('New class');

  expect(await screen.findByText(/up to 50 classes/)).toBeOnTheScreen();
});
