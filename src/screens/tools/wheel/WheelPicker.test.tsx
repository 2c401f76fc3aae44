import { screen } from '@testing-library/react-native';

import { buildClassroom } from '../../../../test/builders';
import { advanceTime } from '../../../../test/clock';
import { pressButton } from '../../../../test/pressButton';
import { renderApp } from '../../../../test/renderApp';

const SPIN_TIMEOUT_MS = 4500;

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
});
afterEach(() => {
  jest.mocked(Math.random).mockRestore();
  jest.useRealTimers();
});

test.each([
  ['reward-picker', 'Free drawing'],
  ['game-picker', 'Heads down, thumbs up'],
])('the %s announces one of its starter items', async (toolPath, expectedWinner) => {
  await renderApp({ path: `/tools/${toolPath}` });

  await pressButton('Spin');
  await advanceTime(SPIN_TIMEOUT_MS);

  expect(screen.getByRole('heading', { name: expectedWinner })).toBeOnTheScreen();
});

test('the winner’s sound waits until the wheel stops', async () => {
  const { services } = await renderApp({ path: '/tools/reward-picker' });
  await pressButton('Spin');

  await advanceTime(1000);
  expect(services.soundPlayer.playedSoundIds).toEqual([]);

  await advanceTime(SPIN_TIMEOUT_MS);
  expect(services.soundPlayer.playedSoundIds).toEqual(['fanfare']);
});

test('a press during a spin does not change its winner', async () => {
  await renderApp({ path: '/tools/reward-picker' });
  await pressButton('Spin');
  jest.mocked(Math.random).mockReturnValue(0);

  await pressButton('Spinning…');
  await advanceTime(SPIN_TIMEOUT_MS);

  expect(screen.getByRole('heading', { name: 'Free drawing' })).toBeOnTheScreen();
});

test('a list changed on another device discards the spin', async () => {
  const { server, teacher, classroom, changeServer } = await renderApp({ path: '/tools/game-picker' });
  const operation = {
    clientId: 'edit',
    type: 'set_tool_list',
    classId: classroom.id,
    kind: 'game',
    items: ['Tag', 'Bingo'],
  };
  await pressButton('Spin');

  await changeServer(() => server.executeOperations(teacher.id, [operation]));
  await advanceTime(SPIN_TIMEOUT_MS);

  expect(screen.getByRole('heading', { name: 'What shall we play?' })).toBeOnTheScreen();
});

test('a list of one asks for more', async () => {
  await renderApp({
    path: '/tools/game-picker',
    classrooms: [buildClassroom({ toolLists: [{ kind: 'game', items: ['Tag'] }] })],
  });

  expect(screen.getByText('Add some games')).toBeOnTheScreen();
});
