import { screen } from '@testing-library/react-native';
import { subMinutes } from 'date-fns';
import { activateKeepAwakeAsync } from 'expo-keep-awake';

import { buildAwardOperation, buildClassroom, buildGroup, buildStudent, buildTeacher } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

const group = buildGroup({ name: 'Oak' });
const ana = buildStudent({ earnedPoints: 5, spentPoints: 3 });
const ben = buildStudent({ nickname: 'Ben', earnedPoints: 9, groupId: group.id });

async function renderPresent({ query = '', teacher = buildTeacher(), ...classroomOverrides } = {}) {
  const classroom = buildClassroom({ students: [ben, ana], groups: [group], ...classroomOverrides });
  const app = await renderApp({ path: `/classes/:classId/present${query}`, classrooms: [classroom], teacher });
  await screen.findByRole('button', { name: 'Stop presenting' });
  const sendFromOtherDevice = (...operations) =>
    app.changeServer(() => app.server.executeOperations(teacher.id, operations));
  return { ...app, sendFromOtherDevice };
}

async function chooseOption(user, name) {
  await user.press(screen.getByRole('button', { name: 'Board options' }));
  await user.press(await screen.findByRole('radio', { name }));
}

function getTileLabels() {
  return screen.getAllByLabelText(/Ana|Ben/).map((tile) => tile.props['aria-label']);
}

test('by default it shows earned points in alphabetical order, with no rank', async () => {
  await renderPresent();

  expect(getTileLabels()).toEqual(['Ana, 5 points', 'Ben, 9 points']);
});

test('the leaderboard ranks by earned points', async () => {
  await renderPresent({ query: '?layout=leaderboard' });

  expect(getTileLabels()).toEqual(['Rank 1, Ben, 9 points', 'Rank 2, Ana, 5 points']);
});

test('group columns have a heading each', async () => {
  await renderPresent({ query: '?layout=groups' });

  expect(screen.getByRole('heading', { name: 'Oak' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'No group' })).toBeOnTheScreen();
});

test('it keeps the screen awake', async () => {
  jest.mocked(activateKeepAwakeAsync).mockClear();

  await renderPresent();

  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
});

test('it shows the progress of the class goal', async () => {
  const goal = { name: 'Film afternoon', targetPoints: 500, progressPoints: 460, startedAt: new Date().toISOString() };

  await renderPresent({ goal });

  expect(screen.getByText('460 of 500 · 40 to go')).toBeOnTheScreen();
});

test('the award that reaches the goal is celebrated', async () => {
  const goal = { name: 'Film afternoon', targetPoints: 500, progressPoints: 499, startedAt: '2020-01-01T00:00:00Z' };
  const { classroom, sendFromOtherDevice } = await renderPresent({ goal });

  await sendFromOtherDevice(buildAwardOperation(classroom));

  expect(await screen.findByText('500 points, earned together')).toBeOnTheScreen();
});

test('a new award is celebrated with the teacher’s sound', async () => {
  const { classroom, services, sendFromOtherDevice } = await renderPresent();

  await sendFromOtherDevice(buildAwardOperation(classroom));

  expect(await screen.findByText('Well done, Ben!')).toBeOnTheScreen();
  expect(services.soundPlayer.playedSoundIds).toEqual(['chime']);
});

test('awards that arrive together are celebrated in turn', async () => {
  const { classroom, sendFromOtherDevice } = await renderPresent();

  await sendFromOtherDevice(buildAwardOperation(classroom), buildAwardOperation(classroom, { studentIds: [ana.id] }));

  expect(await screen.findByText('Well done, Ben!')).toBeOnTheScreen();
  expect(await screen.findByText('Well done, Ana!', {}, { timeout: 10_000 })).toBeOnTheScreen();
});

test('an award from over a minute ago arrives silently', async () => {
  const { classroom, services, sendFromOtherDevice } = await renderPresent();

  await sendFromOtherDevice(buildAwardOperation(classroom, { awardedAt: subMinutes(new Date(), 2).toISOString() }));

  await screen.findByLabelText('Ben, 11 points');
  expect(screen.queryByText(/Well done/)).toBeNull();
  expect(services.soundPlayer.playedSoundIds).toEqual([]);
});

test('a take-back ends the celebration without a sound', async () => {
  const { classroom, services, sendFromOtherDevice } = await renderPresent();
  const award = buildAwardOperation(classroom);
  await sendFromOtherDevice(award);
  await screen.findByText('Well done, Ben!');

  const { classId, batchId, studentIds, points } = award;
  await sendFromOtherDevice({ type: 'revoke_awards', classId, batchId, studentIds, points });

  await screen.findByLabelText('Ben, 9 points');
  expect(screen.queryByText(/Well done/)).toBeNull();
  expect(services.soundPlayer.playedSoundIds).toEqual(['chime']);
});

test('"Points to spend" shows balances under that label', async () => {
  const { user, restartApp } = await renderPresent();

  await chooseOption(user, 'Points to spend');
  await restartApp();

  expect(await screen.findByText('Points to spend')).toBeOnTheScreen();
  expect(getTileLabels()).toEqual(['Ana, 2 points', 'Ben, 9 points']);
});

test('hiding the totals also ends a ranking', async () => {
  const { user } = await renderPresent({ query: '?layout=leaderboard' });

  await chooseOption(user, 'Hidden');

  expect(getTileLabels()).toEqual(['Ana', 'Ben']);
});

test('touching a tile changes no data', async () => {
  const { user, server } = await renderPresent();

  await user.press(screen.getByLabelText('Ana, 5 points'));

  expect(screen.queryByText('Kindness')).toBeNull();
  expect(server.operations).toEqual([]);
});

test('it works after the trial has ended', async () => {
  await renderPresent({ teacher: buildTeacher({ trialEndsAt: '2020-01-01T00:00:00Z' }) });

  expect(getTileLabels()).toHaveLength(2);
});

test('a class with no students says how to fill the board', async () => {
  await renderPresent({ students: [] });

  expect(screen.getByText('Add students to this class, and they will appear here.')).toBeOnTheScreen();
});
