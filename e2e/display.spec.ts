import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { buildKindnessAward } from './support/board';
import { FULL_CLASS_NICKNAMES, getPill, getPillTotal, openDisplay } from './support/displayPage';
import { createClassroom, expect, openSignedIn, test } from './support/fixtures';

const STATE_URL_PATTERN = /\/display\/[^/]+$/;

/** Returns the RGBA values of a pixel near the top left corner, where the display draws no pill. */
async function getCornerPixel(page: Page) {
  const screenshot = await page.screenshot({ omitBackground: true, clip: { x: 20, y: 20, width: 1, height: 1 } });
  return [...(await sharp(screenshot).ensureAlpha().raw().toBuffer())].slice(0, 4);
}

test('acceptance check 9: the display follows an award within 3 s and is transparent at opacity 0', async ({
  page,
  teacher,
  openDevice,
}) => {
  const classroom = await createClassroom(teacher);
  await teacher.sendOperations({ type: 'update_classroom', classId: classroom.id, displayOpacity: 100 });
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await openSignedIn(page, teacher, `/classes/${classroom.id}/live-display`);
  await page.getByRole('button', { name: 'Copy link' }).click();
  await expect(page.getByText('Link copied')).toBeVisible();
  const display = await openDevice();
  await display.goto(await page.evaluate(() => navigator.clipboard.readText()));
  await expect.poll(async () => (await getCornerPixel(display))[3]).toBe(255);

  await page.getByRole('slider', { name: 'Background opacity' }).press('Home');
  await expect.poll(async () => (await getCornerPixel(display))[3]).toBe(0);

  await page.goto(`/classes/${classroom.id}`);
  await page.getByRole('button', { name: 'Ana, 0 points' }).click();
  await page.getByRole('button', { name: 'Kindness, 2 points' }).click();
  await expect(getPillTotal(display, 'Ana')).toHaveText('2', { timeout: 3000 });
});

test('the display updates over its WebSocket alone', async ({ page, teacher }) => {
  const classroom = await createClassroom(teacher);
  await openDisplay(page, classroom);
  await page.route(STATE_URL_PATTERN, (route) => route.abort());

  await teacher.sendOperations(buildKindnessAward(classroom, ['Ana']));

  await expect(getPillTotal(page, 'Ana')).toHaveText('2');
});

test('the display updates where WebSockets are blocked', async ({ page, teacher }) => {
  const classroom = await createClassroom(teacher);
  await page.routeWebSocket(/events/, (socket) => socket.close());
  await openDisplay(page, classroom);

  await teacher.sendOperations(buildKindnessAward(classroom, ['Ana']));

  await expect(getPillTotal(page, 'Ana')).toHaveText('2');
});

test('a poll response does not overwrite a newer WebSocket message', async ({ page, teacher }) => {
  const classroom = await createClassroom(teacher);
  await openDisplay(page, classroom);
  const polls = [];
  await page.route(STATE_URL_PATTERN, async (route) => polls.push({ route, response: await route.fetch() }));
  await expect.poll(() => polls.length).toBe(1);
  await teacher.sendOperations(buildKindnessAward(classroom, ['Ana']));
  await expect(getPillTotal(page, 'Ana')).toHaveText('2');

  await polls[0].route.fulfill({ response: polls[0].response });
  await expect.poll(() => polls.length).toBe(2);

  expect(await getPillTotal(page, 'Ana').textContent()).toBe('2');
});

test('the display reopens its WebSocket after a server restart', async ({ page, teacher, server }) => {
  const classroom = await createClassroom(teacher);
  const firstSocket = page.waitForEvent('websocket').then((socket) => socket.waitForEvent('framereceived'));
  await openDisplay(page, classroom);
  await firstSocket;

  const secondSocket = page.waitForEvent('websocket').then((socket) => socket.waitForEvent('framereceived'));
  await server.restart();
  await secondSocket;
  await teacher.sendOperations(buildKindnessAward(classroom, ['Ana']));

  await expect(getPillTotal(page, 'Ana')).toHaveText('2');
});

test('making a new link clears a display of the old one', async ({ page, teacher, openDevice }) => {
  const classroom = await createClassroom(teacher);
  const display = await openDevice();
  await openDisplay(display, classroom);
  await openSignedIn(page, teacher, `/classes/${classroom.id}/live-display`);

  await page.getByRole('button', { name: 'Make a new link' }).click();
  await page.getByRole('button', { name: 'Replace link' }).click();

  await expect(display.getByRole('status')).toContainText('This link no longer works');
  await expect(display.getByRole('listitem')).toHaveCount(0);
});

test('a nickname with angle brackets is text on the display', async ({ page, teacher }) => {
  await openDisplay(page, await createClassroom(teacher, { nicknames: ['<Sam>'] }));

  await expect(getPill(page, '<Sam>')).toBeVisible();
  await expect(page.locator('sam')).toHaveCount(0);
});

test('a take-back lowers the total without a highlight', async ({ page, teacher }) => {
  const classroom = await createClassroom(teacher);
  const award = buildKindnessAward(classroom, ['Ana']);
  await teacher.sendOperations(award);
  await openDisplay(page, classroom);

  const { classId, batchId, studentIds, points } = award;
  await teacher.sendOperations({ type: 'revoke_awards', classId, batchId, studentIds, points });

  await expect(getPillTotal(page, 'Ana')).toHaveText('0');
  expect(await page.locator('.awarded, .gain').count()).toBe(0);
});

test('the display loads nothing from another origin, and under 15 KB of JavaScript', async ({
  page,
  teacher,
  server,
}) => {
  const responses = [];
  page.on('response', (response) => responses.push(response));
  const requestOrigins = new Set();
  page.on('request', (request) => requestOrigins.add(new URL(request.url()).origin));

  await openDisplay(page, await createClassroom(teacher));

  const scripts = responses.filter((response) => response.request().resourceType() === 'script');
  expect([...requestOrigins]).toEqual([server.url]);
  expect(scripts).toHaveLength(1);
  expect((await scripts[0].body()).length).toBeLessThan(15_000);
});

test('a lesson shows through the display in a sandboxed iframe', async ({ page, teacher, server }) => {
  const classroom = await createClassroom(teacher);
  // Another origin on the same server, with a page that has no Content-Security-Policy.
  const lessonUrl = `${server.url.replace('127.0.0.1', 'localhost')}/lesson`;
  const body = `<body style="margin:0;background:#00f"><iframe sandbox="allow-scripts" width="100%" height="400"
    src="${server.url}/live/${classroom.displayToken}"></iframe>`;
  await page.route(lessonUrl, (route) => route.fulfill({ contentType: 'text/html', body }));
  await page.context().grantPermissions(['local-network-access']);

  await page.goto(lessonUrl);

  await expect(page.frameLocator('iframe').getByRole('listitem')).toHaveCount(2);
  expect(await getCornerPixel(page)).toEqual([0, 0, 255, 255]);
});

for (const viewport of [
  { width: 1280, height: 120 },
  { width: 240, height: 720 },
  { width: 1920, height: 1080 },
]) {
  test(`60 students fit a ${viewport.width} x ${viewport.height} display`, async ({ page, teacher }) => {
    await page.setViewportSize(viewport);
    await openDisplay(page, await createClassroom(teacher, { nicknames: FULL_CLASS_NICKNAMES }));

    const countFittingPills = () =>
      page.getByRole('listitem').evaluateAll(
        (pills) =>
          pills.filter((pill) => {
            const { top, right, bottom } = pill.getBoundingClientRect();
            const contentRight = pill.lastElementChild.getBoundingClientRect().right;
            return top >= 0 && right <= innerWidth && bottom <= innerHeight && contentRight < right;
          }).length,
      );
    await expect.poll(countFittingPills).toBe(60);
  });
}
