import { screen } from '@testing-library/react-native';

import { advanceTime, setAppState } from '../../../../test/clock';
import { createFakeMicrophone } from '../../../../test/fakes/microphone';
import { pressButton } from '../../../../test/pressButton';
import { renderApp } from '../../../../test/renderApp';

const LOUD_DBFS = -20;

beforeEach(() => jest.useFakeTimers());
afterEach(async () => {
  await setAppState('active');
  jest.useRealTimers();
});

async function openNoiseMeter(microphoneState = {}) {
  const microphone = Object.assign(createFakeMicrophone(), microphoneState);
  const { services } = await renderApp({ path: '/tools/noise-meter', services: { microphone } });
  return { microphone, soundPlayer: services.soundPlayer };
}

test('a quiet room keeps the fox asleep', async () => {
  await openNoiseMeter();

  await advanceTime(3000);

  expect(screen.getByText('Lovely and quiet')).toBeOnTheScreen();
});

test('a loud room plays the too-loud sound', async () => {
  const { soundPlayer } = await openNoiseMeter({ levelDbfs: LOUD_DBFS });

  await advanceTime(3000);

  expect(soundPlayer.playedSoundIds).toEqual(['owl']);
});

test('the app’s own sound does not wake the fox', async () => {
  const { soundPlayer } = await openNoiseMeter({ levelDbfs: LOUD_DBFS });

  soundPlayer.play('lullaby');
  await advanceTime(2600);

  expect(soundPlayer.playedSoundIds).toEqual(['lullaby']);
});

test('calibrating makes the room’s present level quiet', async () => {
  await openNoiseMeter({ levelDbfs: LOUD_DBFS });
  await advanceTime(1000);

  await pressButton('Calibrate');
  await advanceTime(3000);

  expect(screen.getByText('Lovely and quiet')).toBeOnTheScreen();
});

test('denied permission leads to the settings', async () => {
  const { microphone } = await openNoiseMeter({ access: 'denied' });
  expect(screen.getByText('Microphone access is off')).toBeOnTheScreen();

  await pressButton('Open settings');

  expect(microphone.openSettings).toHaveBeenCalledTimes(1);
});

test('the meter starts on return from allowing access in the settings', async () => {
  const { microphone } = await openNoiseMeter({ access: 'denied' });

  await setAppState('background');
  microphone.access = 'granted';
  await setAppState('active');
  await advanceTime(500);

  expect(screen.getByText('Lovely and quiet')).toBeOnTheScreen();
});

test('a microphone that fails to start can be tried again', async () => {
  const { microphone } = await openNoiseMeter({ access: 'unavailable' });

  microphone.access = 'granted';
  await pressButton('Try again');

  expect(microphone.openSessionCount).toBe(1);
});

test.each([
  ['leaving', () => pressButton('Back')],
  ['stopping', () => pressButton('Stop listening')],
  ['going to the background', () => setAppState('background')],
])('%s releases the microphone', async (_description, interrupt) => {
  const { microphone } = await openNoiseMeter();
  expect(microphone.openSessionCount).toBe(1);

  await interrupt();

  expect(microphone.openSessionCount).toBe(0);
});
