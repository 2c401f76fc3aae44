import { writeFile } from 'node:fs/promises';

import { WaveFile } from 'wavefile';

import { getChromiumLaunchOptions } from '../dev/browser';
import { test as base, expect, openSignedIn } from './support/fixtures';
import { recordPlayedSounds } from './support/playedSounds';

const SAMPLE_RATE = 48_000;

function buildToneFile(levelDbfs: number) {
  const amplitude = 32767 * Math.SQRT2 * 10 ** (levelDbfs / 20);
  const samples = Int16Array.from(
    { length: 10 * SAMPLE_RATE },
    (_, index) => amplitude * Math.sin((2 * Math.PI * 440 * index) / SAMPLE_RATE),
  );
  const file = new WaveFile();
  file.fromScratch(1, SAMPLE_RATE, '16', samples);
  return file.toBuffer();
}

/** Chromium takes its fake microphone from launch arguments, so each test has a browser of its own. */
const test = base.extend<{ microphone: { levelDbfs: number; isAllowed: boolean } }>({
  microphone: [{ levelDbfs: -55, isAllowed: true }, { option: true }],
  page: async ({ playwright, baseURL, viewport, microphone }, provide, testInfo) => {
    const audioPath = testInfo.outputPath('room.wav');
    await writeFile(audioPath, buildToneFile(microphone.levelDbfs));
    const args = [
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-audio-capture=${audioPath}`,
      microphone.isAllowed ? '--use-fake-ui-for-media-stream' : '--deny-permission-prompts',
    ];
    const browser = await playwright.chromium.launch({ ...getChromiumLaunchOptions(), args });
    await provide(await browser.newPage({ baseURL, viewport, serviceWorkers: 'block' }));
    await browser.close();
  },
});

test.describe('with permission denied', () => {
  test.use({ microphone: { levelDbfs: -55, isAllowed: false } });

  test('acceptance check 12: opening the noise meter shows the permission message', async ({ page, teacher }) => {
    await openSignedIn(page, teacher, '/tools');

    await page.getByRole('button', { name: /^Noise meter/ }).click();

    await expect(page.getByRole('heading', { name: 'Microphone access is off' })).toBeVisible();
    await expect(page.getByText(/allow the microphone/)).toBeVisible();
  });
});

test.describe('in a quiet room', () => {
  test('the meter reads the room’s level and the fox sleeps', async ({ page, teacher }) => {
    await openSignedIn(page, teacher, '/tools');

    await page.getByRole('button', { name: /^Noise meter/ }).click();

    await expect(page.getByText('50', { exact: true })).toBeVisible();
    await expect(page.getByText('Lovely and quiet')).toBeVisible();
  });

  test('leaving the meter releases the microphone', async ({ page, teacher }) => {
    await openSignedIn(page, teacher, '/tools');
    const tracks = await page.evaluateHandle(() => {
      const openedTracks: MediaStreamTrack[] = [];
      const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
      navigator.mediaDevices.getUserMedia = async (constraints) => {
        const stream = await getUserMedia(constraints);
        openedTracks.push(...stream.getTracks());
        return stream;
      };
      return openedTracks;
    });
    await page.getByRole('button', { name: /^Noise meter/ }).click();
    await expect(page.getByText('Lovely and quiet')).toBeVisible();

    await page.getByRole('button', { name: 'Back' }).click();

    await expect.poll(() => tracks.evaluate((list) => list.map((track) => track.readyState))).toEqual(['ended']);
  });
});

test.describe('in a loud room', () => {
  test.use({ microphone: { levelDbfs: -20, isAllowed: true } });

  test('the fox wakes and the too-loud sound plays', async ({ page, teacher }) => {
    const getPlayedSoundIds = await recordPlayedSounds(page);
    await openSignedIn(page, teacher, '/tools');

    await page.getByRole('button', { name: /^Noise meter/ }).click();

    await expect(page.getByText('Oops, too loud!')).toBeVisible();
    await expect(page.getByText('85', { exact: true })).toBeVisible();
    await expect.poll(getPlayedSoundIds).toEqual(['owl']);
  });
});
