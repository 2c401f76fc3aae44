import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { buildAwardOperation, buildClassroom, buildMember, buildStudent } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';

const ownedClassroom = buildClassroom({
  students: [buildStudent({ earnedPoints: 4 }), buildStudent({ nickname: 'Zoë', earnedPoints: 1 })],
});
const sharedClassroom = buildClassroom({
  name: '5A',
  members: [buildMember({ teacherId: 'other' }), buildMember({ role: 'coteacher' })],
  students: [buildStudent({ nickname: 'Ivy', earnedPoints: 4 }), buildStudent({ nickname: 'Max' })],
});

async function renderRanking(classrooms = [ownedClassroom, sharedClassroom]) {
  const app = await renderApp({ path: '/all-classrooms', classrooms });
  await screen.findByRole('heading', { name: 'All classrooms' });
  return app;
}

async function searchFor(user, query) {
  await user.press(screen.getByRole('button', { name: 'Search' }));
  await user.type(screen.getByLabelText('Search by nickname or class'), query);
}

function getEntryLabels() {
  return screen.queryAllByRole('button', { name: /^Rank/ }).map((entry) => entry.props.accessibilityLabel);
}

test('it ranks the students of owned and shared classes together', async () => {
  await renderRanking();

  expect(getEntryLabels()).toEqual([
    'Rank 1, Ana, 4B, 4 points',
    'Rank 1, Ivy, 5A, 4 points',
    'Rank 3, Zoë, 4B, 1 point',
    'Rank 4, Max, 5A, 0 points',
  ]);
});

test('a search result keeps its overall rank', async () => {
  const { user } = await renderRanking();

  await searchFor(user, 'ZOE');

  expect(getEntryLabels()).toEqual(['Rank 3, Zoë, 4B, 1 point']);
});

test('a search with no match says so', async () => {
  const { user } = await renderRanking();

  await searchFor(user, 'xyz');

  expect(screen.getByRole('heading', { name: 'No one found' })).toBeOnTheScreen();
});

test('an award from another device changes the ranks', async () => {
  const { server, teacher, changeServer } = await renderRanking();

  await changeServer(() => server.executeOperations(teacher.id, [buildAwardOperation(sharedClassroom)]));

  expect(await screen.findByRole('button', { name: 'Rank 2, Ana, 4B, 4 points' })).toBeOnTheScreen();
});

test('a row opens the student’s report', async () => {
  const { user } = await renderRanking();

  await user.press(screen.getByRole('button', { name: /Max/ }));

  expect(await screen.findByRole('heading', { name: 'Student report' })).toBeOnTheScreen();
});

test('of 3,000 students only about a screenful is rendered', async () => {
  await renderRanking(range(50).map(() => buildClassroom({ students: range(60).map(() => buildStudent()) })));

  expect(screen.getByText('3000 students by all-time points earned')).toBeOnTheScreen();
  expect(getEntryLabels().length).toBeGreaterThan(0);
  expect(getEntryLabels().length).toBeLessThan(50);
});

test('a teacher with no students sees what to do next', async () => {
  await renderRanking([]);

  expect(screen.getByRole('button', { name: 'Go to Classes' })).toBeOnTheScreen();
});
