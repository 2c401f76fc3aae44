import type { Page } from '@playwright/test';
import { cp, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { generateServiceWorker } from '../scripts/buildWeb';
import { createClassroom, expect, openSignedIn, test } from './support/fixtures';
import { startTestServer, WEB_DIRECTORY } from '../dev/testServer';

test.use({ serviceWorkers: 'allow' });

async function waitForServiceWorker(page: Page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
}

test('a visited web app opens and awards with no network', async ({ page, context, teacher }) => {
  const classroom = await createClassroom(teacher);
  await openSignedIn(page, teacher, `/classes/${classroom.id}`);
  await expect(page.getByRole('button', { name: 'Ana, 0 points' })).toBeVisible();
  await waitForServiceWorker(page);

  await context.setOffline(true);
  await page.reload();
  await page.getByRole('button', { name: 'Ana, 0 points' }).click();
  await page.getByRole('button', { name: 'Kindness, 2 points' }).click();

  await expect(page.getByRole('button', { name: 'Ana, 2 points' })).toBeVisible();
});

test('a visited web app picks up a new release', async ({ page }, testInfo) => {
  const webDirectory = testInfo.outputPath('web');
  await cp(WEB_DIRECTORY, webDirectory, { recursive: true });
  const server = await startTestServer({ webDirectory });
  try {
    await page.goto(`${server.url}/sign-in`);
    await waitForServiceWorker(page);

    const indexPath = path.join(webDirectory, 'index.html');
    await writeFile(indexPath, (await readFile(indexPath, 'utf8')).replace('<body', '<body data-release="2"'));
    await generateServiceWorker(webDirectory);
    await server.restart();

    await expect(async () => {
      await page.reload();
      await expect(page.locator('body')).toHaveAttribute('data-release', '2', { timeout: 3000 });
    }).toPass();
  } finally {
    await server.dispose();
  }
});

test('the service worker leaves the display page to the server', async ({ page, teacher }) => {
  const { displayToken } = await createClassroom(teacher);
  await page.goto('/sign-in');
  await waitForServiceWorker(page);

  await page.goto(`/live/${displayToken}`);

  await expect(page.getByText('Ana')).toBeVisible();
});
