import { AxeBuilder } from '@axe-core/playwright';
import type { CDPSession, Page } from '@playwright/test';
import { mkdir } from 'node:fs/promises';
import sharp from 'sharp';

import { test as base, expect } from './fixtures';

const OUTPUT_DIRECTORY = 'screenshots';
const MAX_SETTLE_ATTEMPTS = 8;
const CONTACT_SHEET_HEIGHT = 844;
const CONTACT_SHEET_GAP = 12;

const VARIANTS = {
  phone: { width: 390, height: 844, insets: { top: 47, bottom: 34 }, colorScheme: 'light' },
  dark: { width: 390, height: 844, insets: { top: 47, bottom: 34 }, colorScheme: 'dark' },
  small: { width: 360, height: 640, insets: { top: 24, bottom: 16 }, colorScheme: 'light' },
  landscape: { width: 844, height: 390, insets: { left: 47, right: 47, bottom: 21 }, colorScheme: 'light' },
  tablet: { width: 820, height: 1180, insets: { top: 24, bottom: 20 }, colorScheme: 'light' },
  desktop: { width: 1280, height: 800, insets: {}, colorScheme: 'light' },
  projector: { width: 1920, height: 1080, insets: {}, colorScheme: 'light' },
} as const;

type VariantName = keyof typeof VARIANTS;

const DEFAULT_VARIANTS: VariantName[] = ['phone', 'dark', 'small', 'tablet', 'desktop'];
const LARGE_TEXT_APPEARANCE = JSON.stringify({ state: { largerText: true, highContrast: true }, version: 1 });

async function applyVariant(page: Page, session: CDPSession, variantName: VariantName) {
  const { width, height, insets, colorScheme } = VARIANTS[variantName];
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize({ width, height });
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: { top: 0, right: 0, bottom: 0, left: 0, ...insets },
  });
}

/** Returns a screenshot once two in a row are equal, or the last one of a screen that keeps moving. */
async function takeSettledScreenshot(page: Page) {
  await page.waitForFunction(() => [...document.images].every((image) => image.complete || image.loading === 'lazy'));
  let screenshot = await page.screenshot();
  for (let attempt = 0; attempt < MAX_SETTLE_ATTEMPTS; attempt += 1) {
    const previousScreenshot = screenshot;
    screenshot = await page.screenshot();
    if (screenshot.equals(previousScreenshot)) break;
  }
  return screenshot;
}

async function writeContactSheet(screenshots: Buffer[], filePath: string) {
  const layers = [];
  let left = 0;
  for (const screenshot of screenshots) {
    const resized = sharp(screenshot).resize({ height: CONTACT_SHEET_HEIGHT, withoutEnlargement: true });
    const { data, info } = await resized.toBuffer({ resolveWithObject: true });
    layers.push({ input: data, left, top: 0 });
    left += info.width + CONTACT_SHEET_GAP;
  }
  const canvas = sharp({ create: { width: left, height: CONTACT_SHEET_HEIGHT, channels: 3, background: 'grey' } });
  await canvas.composite(layers).toFile(filePath);
}

async function expectNoViolations(page: Page, description: string) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const summaries = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)} ${failureSummary}`),
  );
  expect.soft(summaries, description).toEqual([]);
}

/**
 * Adds `captureScreen(name, variants?)`. In the screenshot projects it saves the current screen in each variant, and
 * all of them side by side as `<name>.png`. In the accessibility project it runs axe-core instead.
 */
export const test = base.extend<{ captureScreen: (name: string, variants?: VariantName[]) => Promise<void> }>({
  captureScreen: async ({ page }, provide, { project }) => {
    const session = await page.context().newCDPSession(page);
    const directory = project.name === 'screenshots' ? OUTPUT_DIRECTORY : `${OUTPUT_DIRECTORY}/large-text`;
    if (project.name === 'screenshots-large-text') {
      await page.addInitScript(
        (value) => window === top && localStorage.setItem('appearance', value),
        LARGE_TEXT_APPEARANCE,
      );
    }
    await applyVariant(page, session, 'phone');

    await provide(async (name, variants = DEFAULT_VARIANTS) => {
      const isAccessibilityCheck = project.name === 'accessibility';
      const screenshots = [];
      for (const variant of variants) {
        if (isAccessibilityCheck && variant !== variants[0] && !['dark', 'desktop'].includes(variant)) continue;
        await applyVariant(page, session, variant);
        const screenshot = await takeSettledScreenshot(page);
        if (isAccessibilityCheck) {
          await expectNoViolations(page, `${name} (${variant})`);
        } else {
          await mkdir(`${directory}/${variant}`, { recursive: true });
          await sharp(screenshot).toFile(`${directory}/${variant}/${name}.png`);
          screenshots.push(screenshot);
        }
      }
      if (!isAccessibilityCheck) await writeContactSheet(screenshots, `${directory}/${name}.png`);
      await applyVariant(page, session, 'phone');
      // A click during the resize can miss a control that the safe area is still moving.
      await takeSettledScreenshot(page);
    });
  },
});
