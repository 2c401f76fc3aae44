import { fireEventAsync, screen } from '@testing-library/react-native';

import { buildTeacher } from '../../../../test/builders';
import { advanceTime, suspendApp } from '../../../../test/clock';
import { pressButton } from '../../../../test/pressButton';
import { renderApp } from '../../../../test/renderApp';

const MINUTE_MS = 60_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function setDuration(minutes, seconds) {
  await pressButton('Set another time');
  await fireEventAsync.changeText(screen.getByLabelText('Minutes'), minutes);
  await fireEventAsync.changeText(screen.getByLabelText('Seconds'), seconds);
  await pressButton('Set timer');
}

async function startShortTimer(options) {
  const app = await renderApp({ path: '/tools/timer', ...options });
  await setDuration('', '5');
  await pressButton('Start');
  return app;
}

test('05:00 reads 02:00 after three minutes in the background', async () => {
  await renderApp({ path: '/tools/timer' });
  await pressButton('Start');

  await suspendApp(3 * MINUTE_MS - 1000);

  expect(screen.getByText('02:00')).toBeOnTheScreen();
});

test('a preset sets the time', async () => {
  await renderApp({ path: '/tools/timer' });

  await pressButton('10 min', 'radio');

  expect(screen.getByText('10:00')).toBeOnTheScreen();
});

test('a typed time goes up to 99:59', async () => {
  await renderApp({ path: '/tools/timer' });

  await setDuration('99', '59');

  expect(screen.getByText('99:59')).toBeOnTheScreen();
});

test.each([
  ['100', '0', 'Enter 0 to 99'],
  ['1', 'ten', 'Enter 0 to 59'],
  ['', '', 'Set at least 1 second'],
])('%j minutes and %j seconds are refused with %j', async (minutes, seconds, message) => {
  await renderApp({ path: '/tools/timer' });

  await setDuration(minutes, seconds);

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('the chosen sound plays once at zero', async () => {
  const { services } = await startShortTimer({ teacher: buildTeacher({ soundPrefs: { timeUp: 'harp' } }) });

  await advanceTime(10_000);

  expect(services.soundPlayer.playedSoundIds).toEqual(['harp']);
});

test('the sound also plays while another screen is open', async () => {
  const { services } = await startShortTimer();
  await pressButton('Back');

  await advanceTime(10_000);

  expect(services.soundPlayer.playedSoundIds).toEqual(['birdsong']);
});

test('a running timer shows as a pill on the board after a restart', async () => {
  const { restartApp } = await startShortTimer();

  await restartApp('/classes/:classId');
  await advanceTime(2000);

  expect(screen.getByRole('button', { name: 'Open timer, 00:03' })).toBeOnTheScreen();
});

test('starting schedules a notification for the deadline', async () => {
  const { services } = await startShortTimer();

  expect(services.notifications.scheduledTimeUp).toEqual({ deadline: Date.now() + 5000, sound: 'birdsong' });
});

test('pausing cancels the notification', async () => {
  const { services } = await startShortTimer();

  await pressButton('Pause');

  expect(services.notifications.scheduledTimeUp).toBeNull();
});

test('a timer that ended with a notification does not sound again on return', async () => {
  const { services } = await startShortTimer();

  await suspendApp(20_000);

  expect(screen.getByText('Time’s up!')).toBeOnTheScreen();
  expect(services.soundPlayer.playedSoundIds).toEqual([]);
});

test('without notifications, a timer that has just ended sounds on return', async () => {
  const { services } = await renderApp({ path: '/tools/timer' });
  services.notifications.isAllowed = false;
  await pressButton('Start');

  await suspendApp(5 * MINUTE_MS + 10_000);

  expect(services.soundPlayer.playedSoundIds).toEqual(['birdsong']);
});

test('a running timer can be reopened after the trial ends', async () => {
  const teacher = buildTeacher({ trialEndsAt: new Date(Date.now() + MINUTE_MS).toISOString() });
  await renderApp({ path: '/tools/timer', teacher });
  await pressButton('Start');
  await pressButton('Back');
  await suspendApp(2 * MINUTE_MS);

  await pressButton(/^Open timer/);

  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
});
