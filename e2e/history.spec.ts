import { subMinutes } from 'date-fns';
import { range } from 'es-toolkit';

import { buildKindnessAward, expectBalance, getButton, getTile } from './support/board';
import { createClassroom, expect, openSignedIn, test } from './support/fixtures';

test('acceptance check 4: Take back in History reverses one award', async ({ page, teacher }) => {
  const classroom = await createClassroom(teacher);
  await teacher.sendOperations(buildKindnessAward(classroom, ['Ben']), buildKindnessAward(classroom, ['Ana']));
  await openSignedIn(page, teacher, `/classes/${classroom.id}`);
  await expectBalance(page, 'Ana', 2);

  await getButton(page, 'History').click();
  await getButton(page, 'Take back +2 Kindness from Ana').click();
  await getButton(page, 'Close').click();

  await expectBalance(page, 'Ana', 0);
  await expectBalance(page, 'Ben', 2);
  await expect
    .poll(async () => (await teacher.fetchClassroom(classroom.id)).students.map(({ earnedPoints }) => earnedPoints))
    .toEqual([0, 2]);
});

test('an award followed by 200 others and a restart can be taken back at once', async ({ page, context, teacher }) => {
  const classroom = await createClassroom(teacher);
  const awardTimes = range(200).map((index) => subMinutes(new Date(), index));
  await teacher.sendOperations(buildKindnessAward(classroom, ['Ana'], subMinutes(new Date(), 300)));
  await teacher.sendOperations(...awardTimes.map((awardedAt) => buildKindnessAward(classroom, ['Ben'], awardedAt)));
  await openSignedIn(page, teacher, `/classes/${classroom.id}`);
  await expectBalance(page, 'Ben', 400);
  await page.reload();

  await getButton(page, 'History').click();
  await getButton(page, 'Take back +2 Kindness from Ben').first().hover();
  const takeBackButton = getButton(page, 'Take back +2 Kindness from Ana');
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(takeBackButton).toBeInViewport({ timeout: 250 });
  }).toPass({ intervals: [0] });
  // Offline, only the device itself can have changed the tile.
  await context.setOffline(true);
  await takeBackButton.click();

  await expectBalance(page, 'Ana', 0);
  await context.setOffline(false);
  await expect.poll(async () => (await teacher.fetchClassroom(classroom.id)).students[0].earnedPoints).toBe(0);
});

test('two devices move the same award, and the other student gets it once', async ({ page, teacher, openDevice }) => {
  const classroom = await createClassroom(teacher);
  await teacher.sendOperations(buildKindnessAward(classroom, ['Ana']));
  const devices = [page, await openDevice()];
  for (const device of devices) {
    await openSignedIn(device, teacher, `/classes/${classroom.id}`);
    await expect(getTile(device, 'Ana')).toBeVisible();
    await device.context().setOffline(true);
    await getButton(device, 'History').click();
    await getButton(device, /^Ana \+2 Kindness.*Wrong student\?$/).click();
    await getButton(device, 'Ben').click();
    await getButton(device, 'Close').click();
    await expect(device.getByText('1 change saved').filter({ visible: true })).toBeVisible();
  }

  for (const device of devices) await device.context().setOffline(false);

  for (const device of devices) {
    await expect(device.getByText('Offline – will sync')).toHaveCount(0);
    await expectBalance(device, 'Ana', 0);
    await expectBalance(device, 'Ben', 2);
  }
  const { students } = await teacher.fetchClassroom(classroom.id);
  expect(students.map(({ earnedPoints }) => earnedPoints)).toEqual([0, 2]);
});
