import type { Page } from '@playwright/test';

const INITIAL_LEVEL_DBFS = -53;

/** Replaces the microphone with a tone from the next page load on, and returns a function that sets its level in dBFS. */
export async function installToneMicrophone(page: Page) {
  await page.addInitScript((initialLevel) => {
    navigator.mediaDevices.getUserMedia = async () => {
      const context = new AudioContext();
      const oscillator = context.createOscillator();
      const amplifier = context.createGain();
      const destination = context.createMediaStreamDestination();
      const setLevel = (level: number) => (amplifier.gain.value = Math.SQRT2 * 10 ** (level / 20));
      setLevel(initialLevel);
      addEventListener('tone-level', (event) => setLevel((event as CustomEvent<number>).detail));
      oscillator.connect(amplifier).connect(destination);
      oscillator.start();
      return destination.stream;
    };
  }, INITIAL_LEVEL_DBFS);

  return (levelDbfs: number) =>
    page.evaluate((detail) => dispatchEvent(new CustomEvent('tone-level', { detail })), levelDbfs);
}
