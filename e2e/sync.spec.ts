import type { BrowserContext, Page } from '@playwright/test';

import type { TeacherAccount } from '../dev/demo/teacherAccount';
import { expectBalance, getTile, pickBehaviour } from './support/board';
import { createClassroom, expect, openSignedIn, test } from './support/fixtures';

const OFFLINE_TITLE = 'Offline – will sync';

const isSyncUrl = ({ pathname }: URL) => pathname === '/ops' || pathname === '/sync';

async function openBoard(page: Page, teacher: TeacherAccount, classId: string) {
  await openSignedIn(page, teacher, `/classes/${classId}`);
  await expectBalance(page, 'Ana', 0);
}

async function openSecondTab(context: BrowserContext, path: string) {
  const tab = await context.newPage();
  await tab.goto(path);
  return tab;
}

async function awardAna(page: Page, behaviourName = 'Kindness') {
  await getTile(page, 'Ana').click();
  await pickBehaviour(page, behaviourName);
}

async function fetchBatchPoints(teacher: TeacherAccount, classId: string) {
  const { recentBatches } = await teacher.fetchClassroom(classId);
  return recentBatches.map((batch) => batch.points);
}

function getStoredKeys(page: Page, text: string) {
  return page.evaluate((part) => Object.keys(localStorage).filter((key) => key.includes(part)), text);
}

async function waitForEmptyQueue(page: Page) {
  await expect.poll(() => getStoredKeys(page, ':operation:')).toEqual([]);
}

test('acceptance check 6: 3 points awarded offline reach a second device once', async ({
  page,
  context,
  teacher,
  openDevice,
}) => {
  const { id: classId } = await createClassroom(teacher);
  const behaviour = { behaviourId: crypto.randomUUID(), name: 'Bravery', points: 3, icon: 'star' };
  await teacher.sendOperations({ type: 'create_behaviour', classId, ...behaviour });
  const secondDevice = await openDevice();
  await openBoard(page, teacher, classId);
  await openBoard(secondDevice, teacher, classId);

  await context.setOffline(true);
  await awardAna(page, 'Bravery');
  await expectBalance(page, 'Ana', 3);
  await expect(page.getByText(OFFLINE_TITLE).filter({ visible: true })).toBeVisible();
  expect(await fetchBatchPoints(teacher, classId)).toEqual([]);
  await context.setOffline(false);

  await expectBalance(secondDevice, 'Ana', 3);
  await waitForEmptyQueue(page);
  await expectBalance(page, 'Ana', 3);
  await expect(page.getByText(OFFLINE_TITLE)).toHaveCount(0);
  expect(await fetchBatchPoints(teacher, classId)).toEqual([3]);
});

test('an award whose response is lost is sent again and counted once', async ({ page, teacher }) => {
  const { id: classId } = await createClassroom(teacher);
  await openBoard(page, teacher, classId);
  await page.route('/ops', (route) => route.fetch().then(() => route.abort()), { times: 1 });

  await awardAna(page);

  await expect.poll(() => fetchBatchPoints(teacher, classId)).toEqual([2]);
  await waitForEmptyQueue(page);
  await expectBalance(page, 'Ana', 2);
  expect(await fetchBatchPoints(teacher, classId)).toEqual([2]);
});

test('the app starts from stored data, queue included, while the API is unreachable', async ({ page, teacher }) => {
  const { id: classId } = await createClassroom(teacher);
  await openBoard(page, teacher, classId);
  await page.route(isSyncUrl, (route) => route.abort());
  await awardAna(page);
  await expectBalance(page, 'Ana', 2);

  await page.reload();

  await expectBalance(page, 'Ana', 2);
  await expect(page.getByText(OFFLINE_TITLE).filter({ visible: true })).toBeVisible();
});

test('awards made offline in two tabs each count once', async ({ page, context, teacher }) => {
  const { id: classId } = await createClassroom(teacher);
  await openBoard(page, teacher, classId);
  const secondTab = await openSecondTab(context, `/classes/${classId}`);
  await expectBalance(secondTab, 'Ana', 0);
  await context.route(isSyncUrl, (route) => route.abort());

  await awardAna(page);
  await awardAna(secondTab);
  await expect.poll(() => getStoredKeys(page, ':operation:')).toHaveLength(2);
  await context.unrouteAll();

  await expect.poll(() => fetchBatchPoints(teacher, classId)).toEqual([2, 2]);
  await waitForEmptyQueue(page);
  await expectBalance(page, 'Ana', 4);
  await expectBalance(secondTab, 'Ana', 4);
});

test('a tab sends the award that a closed tab left behind', async ({ page, context, teacher }) => {
  const { id: classId } = await createClassroom(teacher);
  await openBoard(page, teacher, classId);
  const secondTab = await openSecondTab(context, `/classes/${classId}`);
  await expectBalance(secondTab, 'Ana', 0);
  await context.route(isSyncUrl, (route) => route.abort());
  await awardAna(secondTab);
  await expectBalance(secondTab, 'Ana', 2);

  await secondTab.close();
  await context.unrouteAll();

  await expect.poll(() => fetchBatchPoints(teacher, classId)).toEqual([2]);
});

test("signing out in one tab signs out the others and erases the teacher's data", async ({
  page,
  context,
  teacher,
}) => {
  const { id: classId } = await createClassroom(teacher);
  await openBoard(page, teacher, classId);
  const settingsTab = await openSecondTab(context, '/settings');

  await settingsTab.getByRole('button', { name: 'Sign out' }).click();
  await settingsTab.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
  await expect.poll(() => getStoredKeys(page, 'tallywood')).toEqual([]);
});
