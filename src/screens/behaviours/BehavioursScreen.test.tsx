import { screen, waitFor } from '@testing-library/react-native';

import { buildBehaviour, buildClassroom } from '../../../test/builders';
import { fillField, pressControl } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

const path = '/classes/:classId/behaviours';
const getNames = (server, classroom) => server.getClassroom(classroom.id).behaviours.map(({ name }) => name);

test('creates a behaviour', async () => {
  const { server } = await renderApp({ path });

  await pressControl('Add behaviour');
  await fillField('Name', 'Singing');
  await pressControl('4 points', 'radio');
  await pressControl('Music', 'radio');
  await pressControl('Save');

  await waitFor(() => expect(server.operations).toMatchObject([{ name: 'Singing', points: 4, icon: 'musical-notes' }]));
});

test('an edit sends only the changed field', async () => {
  const { server } = await renderApp({ path });

  await pressControl('Edit Kindness, 2 points');
  await pressControl('5 points', 'radio');
  await pressControl('Save');

  await waitFor(() => expect(server.operations).toMatchObject([{ type: 'update_behaviour', points: 5 }]));
  expect(server.operations[0]).not.toHaveProperty('name');
});

test('a name that the class already uses is refused', async () => {
  await renderApp({ path });

  await pressControl('Add behaviour');
  await fillField('Name', 'kindness');
  await pressControl('Save');

  expect(await screen.findByText('This class already has a behaviour with that name')).toBeOnTheScreen();
});

test('an archived behaviour’s name is refused, so that restoring it gives no duplicate', async () => {
  await renderApp({ path, classrooms: [buildClassroom({ behaviours: [buildBehaviour({ archived: true })] })] });

  await pressControl('Add behaviour');
  await fillField('Name', 'Kindness');
  await pressControl('Save');

  expect(await screen.findByText(/^An archived behaviour has that name/)).toBeOnTheScreen();
});

test('an archived behaviour can be restored', async () => {
  await renderApp({ path });

  await pressControl('Edit Kindness, 2 points');
  await pressControl('Archive');
  await pressControl('Restore Kindness');

  expect(await screen.findByRole('button', { name: 'Edit Kindness, 2 points' })).toBeOnTheScreen();
});

test('reorders behaviours without dragging', async () => {
  const behaviours = [buildBehaviour(), buildBehaviour({ name: 'Listening', sortOrder: 1 })];
  const { server, classroom } = await renderApp({ path, classrooms: [buildClassroom({ behaviours })] });

  await pressControl('Move with arrows');
  await pressControl('Move Listening up');

  await waitFor(() => expect(getNames(server, classroom)).toEqual(['Listening', 'Kindness']));
});

test('a ready-made set adds only the behaviours that the class lacks', async () => {
  const { server, classroom } = await renderApp({ path });

  await pressControl('Add a ready-made set');
  await pressControl(/^School values/, 'radio');
  await pressControl('Add 5 behaviours');

  const expectedNames = ['Kindness', 'Respect', 'Honesty', 'Courage', 'Including others', 'Responsibility'];
  await waitFor(() => expect(getNames(server, classroom)).toEqual(expectedNames));
});

test('copies another class’s behaviours', async () => {
  const otherClassroom = buildClassroom({ name: '5A', behaviours: [buildBehaviour({ name: 'Singing' })] });
  const { server, classroom } = await renderApp({ path, classrooms: [buildClassroom(), otherClassroom] });

  await pressControl('Copy from another class');
  await pressControl('Add 1 behaviour');

  await waitFor(() => expect(getNames(server, classroom)).toEqual(['Kindness', 'Singing']));
});

test('a set that would exceed 100 behaviours is refused with the limit', async () => {
  const behaviours = Array.from({ length: 99 }, () => buildBehaviour({ name: 'Retired', archived: true }));
  await renderApp({ path, classrooms: [buildClassroom({ behaviours })] });

  await pressControl('Add a ready-made set');

  expect(await screen.findByText(/up to 100 behaviours/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add 6 behaviours' })).toBeDisabled();
});
