import { screen } from '@testing-library/react-native';

import { advanceTime, suspendApp } from '../../../../test/clock';
import { pressHardwareBack } from '../../../../test/hardwareBack';
import { pressButton } from '../../../../test/pressButton';
import { renderApp } from '../../../../test/renderApp';

beforeEach(async () => {
  jest.useFakeTimers();
  await renderApp({ path: '/tools/stopwatch' });
  await pressButton('Start');
});
afterEach(() => jest.useRealTimers());

test('time in the background counts', async () => {
  await suspendApp(89_000);

  expect(screen.getByText('01:30.0')).toBeOnTheScreen();
});

test('time spent paused does not count', async () => {
  await advanceTime(1200);
  await pressButton('Pause');
  await advanceTime(3000);
  await pressButton('Resume');
  await advanceTime(500);

  expect(screen.getByText('00:01.7')).toBeOnTheScreen();
});

test('the fastest lap is marked', async () => {
  await advanceTime(2000);
  await pressButton('Lap');
  await advanceTime(1500);
  await pressButton('Lap');

  expect(screen.getByLabelText('Lap 2 · Fastest, 00:01.5, total 00:03.5')).toBeOnTheScreen();
});

test('Android’s Back leaves full screen before it leaves the tool', async () => {
  await pressButton('Full screen');

  await pressHardwareBack();

  expect(screen.getByRole('button', { name: 'Full screen' })).toBeOnTheScreen();
});

test('reset returns to zero', async () => {
  await advanceTime(2000);

  await pressButton('Reset');

  expect(screen.getByText('00:00.0')).toBeOnTheScreen();
});
