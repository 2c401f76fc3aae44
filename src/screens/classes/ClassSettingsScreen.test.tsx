import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { buildClassroom, buildMember } from '../../../test/builders';
import { fillField, pressControl } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

const path = '/classes/:classId/settings';
const goal = { name: 'Picnic', targetPoints: 100, startedAt: '2026-01-05T09:00:00.000Z', progressPoints: 40 };

test('renames the class', async () => {
  const { server, classroom } = await renderApp({ path });

  await pressControl('Class name, 4B');
  await fillField('Class name', 'Oak Class');
  await pressControl('Save');

  await waitFor(() => expect(server.getClassroom(classroom.id).name).toBe('Oak Class'));
});

test('closing a form with typed text asks first', async () => {
  await renderApp({ path });

  await pressControl('Class name, 4B');
  await fillField('Class name', 'Oak Class');
  await pressControl('Close');
  await pressControl('Keep editing');

  expect(screen.getByLabelText('Class name')).toHaveDisplayValue('Oak Class');
});

test('sets a goal', async () => {
  await renderApp({ path });

  await pressControl(/^Set a class goal/);
  await fillField('Goal', 'Picnic');
  await fillField('Points to reach', '1,000');
  await pressControl('Start new goal');

  expect(await screen.findByRole('button', { name: 'Picnic, 0 of 1000 points' })).toBeOnTheScreen();
});

test('editing a goal keeps its progress', async () => {
  await renderApp({ path, classrooms: [buildClassroom({ goal })] });

  await pressControl(/^Picnic/);
  await fillField('Points to reach', '200');
  await pressControl('Save');

  expect(await screen.findByRole('button', { name: 'Picnic, 40 of 200 points' })).toBeOnTheScreen();
});

test('a goal can start again from zero', async () => {
  await renderApp({ path, classrooms: [buildClassroom({ goal })] });

  await pressControl(/^Picnic/);
  await fireEventAsync(await screen.findByLabelText('Start again from 0'), 'valueChange', true);
  await pressControl('Start new goal');

  expect(await screen.findByRole('button', { name: 'Picnic, 0 of 100 points' })).toBeOnTheScreen();
});

test('the goal after a reached one starts from zero', async () => {
  await renderApp({ path, classrooms: [buildClassroom({ goal: { ...goal, progressPoints: 100 } })] });

  await pressControl(/^Picnic/);
  await fillField('Goal', 'Film afternoon');
  await pressControl('Start new goal');

  expect(await screen.findByRole('button', { name: 'Film afternoon, 0 of 100 points' })).toBeOnTheScreen();
});

test('removes the goal after a confirmation', async () => {
  const { server, classroom } = await renderApp({ path, classrooms: [buildClassroom({ goal })] });

  await pressControl(/^Picnic/);
  await pressControl('Remove');
  await pressControl('Remove goal');

  await waitFor(() => expect(server.getClassroom(classroom.id).goal).toBeNull());
});

test('a deleted class can be restored', async () => {
  await renderApp({ path });

  await pressControl(/^Delete class, /);
  await pressControl('Delete');
  await pressControl('Restore a deleted class');
  await pressControl('Restore 4B');
  await pressControl('Back');

  expect(await screen.findByRole('button', { name: /^4B, 2 students/ })).toBeOnTheScreen();
});

test('a co-teacher is not offered deletion', async () => {
  const members = [buildMember({ teacherId: 'owner-id' }), buildMember({ role: 'coteacher' })];
  await renderApp({ path, classrooms: [buildClassroom({ members })] });

  await screen.findByRole('heading', { name: 'Class settings' });

  expect(screen.queryByRole('button', { name: /^Delete class/ })).toBeNull();
});
