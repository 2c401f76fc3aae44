import type { Page } from '@playwright/test';

import { buildKindnessAward, expectBalance, getButton, getTile } from './support/board';
import { createClassroom, expect, openSignedIn, test } from './support/fixtures';

const STICKER = { name: 'Sticker', cost: 3, icon: 'star-outline' };
const LINE_LEADER = { name: 'Line leader', cost: 5, icon: 'flag-outline' };
const AWKWARD_NICKNAMES = ['Jo "JJ"', "D'Arcy", '<Sam>', '=Max', '小明', 'ليلى'];

async function selectAnaForReward(page: Page, rewardName: string) {
  await getButton(page, new RegExp(`^Redeem ${rewardName},`)).click();
  await page.getByRole('checkbox', { name: 'Ana, 3 points' }).click();
}

test('acceptance check 1: a new class with the ready-made set prompts for students and has 6 behaviours', async ({
  page,
  teacher,
}) => {
  await openSignedIn(page, teacher);
  await expect(page.getByRole('heading', { name: 'Create your first class' })).toBeVisible();

  await getButton(page, 'Create a class').click();
  await page.getByLabel('Class name').fill('4B');
  await getButton(page, 'Create class').click();

  await expect(getButton(page, 'Add students')).toBeVisible();
  await expect(page.getByText('6 behaviours ready to award')).toBeVisible();
  const classId = new URL(page.url()).pathname.split('/').at(-1)!;
  await expect.poll(async () => (await teacher.fetchClassroom(classId).catch(() => null))?.behaviours.length).toBe(6);
});

test('acceptance check 5: a reward needs enough points, and redeeming it leaves the rank unchanged', async ({
  page,
  teacher,
}) => {
  const classroom = await createClassroom(teacher, { rewards: [STICKER, LINE_LEADER] });
  await teacher.sendOperations(
    { ...buildKindnessAward(classroom, ['Ana']), points: 3 },
    buildKindnessAward(classroom, ['Ben']),
  );
  await openSignedIn(page, teacher, `/classes/${classroom.id}/rewards`);

  await selectAnaForReward(page, 'Line leader');
  await expect(page.getByText('Not enough points')).toBeVisible();
  await expect(getButton(page, 'Redeem')).toBeDisabled();
  await getButton(page, 'Close').click();

  await selectAnaForReward(page, 'Sticker');
  await getButton(page, 'Redeem for Ana').click();
  await expect.poll(async () => (await teacher.fetchClassroom(classroom.id)).students[0]?.spentPoints).toBe(3);

  await page.goto(`/classes/${classroom.id}`);
  await expectBalance(page, 'Ana', 0);
  await page.goto('/all-classrooms');
  await expect(page.getByLabel(/^Rank 1, Ana, .*3 points/)).toBeVisible();
});

test('when two devices spend the same points, one succeeds and the other is told', async ({
  page,
  teacher,
  openDevice,
}) => {
  const classroom = await createClassroom(teacher, { rewards: [STICKER] });
  await teacher.sendOperations({ ...buildKindnessAward(classroom, ['Ana']), points: 3 });
  const offlineDevice = await openDevice();
  for (const device of [page, offlineDevice]) {
    await openSignedIn(device, teacher, `/classes/${classroom.id}/rewards`);
    await selectAnaForReward(device, 'Sticker');
  }

  await offlineDevice.context().setOffline(true);
  await getButton(offlineDevice, 'Redeem for Ana').click();
  await getButton(page, 'Redeem for Ana').click();
  await expect.poll(async () => (await teacher.fetchClassroom(classroom.id)).recentRedemptions).toHaveLength(1);
  await offlineDevice.context().setOffline(false);

  await expect(offlineDevice.getByText(/Ana.s Sticker wasn.t saved: not enough points/)).toBeVisible();
  await expect(getButton(offlineDevice, 'Undo')).toBeHidden();
  expect((await teacher.fetchClassroom(classroom.id)).students[0]).toMatchObject({ earnedPoints: 3, spentPoints: 3 });
});

test('nicknames with quotes, markup, formulas and other scripts survive as typed', async ({
  page,
  teacher,
  openDevice,
}) => {
  const classroom = await createClassroom(teacher, { nicknames: [] });
  await openSignedIn(page, teacher, `/classes/${classroom.id}`);

  await getButton(page, 'Add students').click();
  await page.getByLabel('Class list').fill(AWKWARD_NICKNAMES.join('\n'));
  await getButton(page, 'Add 6 students').click();

  const secondDevice = await openDevice();
  await openSignedIn(secondDevice, teacher, `/classes/${classroom.id}`);
  for (const nickname of AWKWARD_NICKNAMES) await expect(getTile(secondDevice, nickname)).toBeVisible();
});

test('a behaviour is dragged to a new position', async ({ page, teacher }) => {
  const classroom = await createClassroom(teacher);
  await openSignedIn(page, teacher, `/classes/${classroom.id}/behaviours`);
  const firstRow = getButton(page, /^Edit Kindness/);
  await firstRow.hover();
  const { x, y, height } = (await firstRow.boundingBox())!;
  const handle = { x: x - 22, y: y + height / 2 };

  await page.mouse.move(handle.x, handle.y);
  await page.mouse.down();
  await page.mouse.move(handle.x, handle.y + 2 * height, { steps: 20 });
  await expect
    .poll(async () => (await getButton(page, /^Edit Teamwork/).boundingBox())!.y)
    .toBeLessThan(y + 1.5 * height);
  await page.mouse.up();

  const getFirstNames = async () =>
    (await teacher.fetchClassroom(classroom.id)).behaviours.slice(0, 3).map(({ name }) => name);
  await expect.poll(getFirstNames).toEqual(['Listening', 'Teamwork', 'Kindness']);
});
