import { randomUUID } from 'node:crypto';

import { getField, getMailCode, getMailLink, pressButton, submitSignIn } from './support/account';
import { createClassroom, expect, openSignedIn, test } from './support/fixtures';

const NEW_PASSWORD = 'a new acorn password';

test('the link in the reset mail sets a new password', async ({ page, teacher, waitForMail, openDevice }) => {
  await page.goto('/');
  await getField(page, 'Email').fill(teacher.email);
  await pressButton(page, 'Forgotten password?');
  await pressButton(page, 'Email me a code');

  await page.goto(getMailLink(await waitForMail(teacher.email)));
  await getField(page, 'New password').fill(NEW_PASSWORD);
  await pressButton(page, 'Save new password');
  await expect(page).toHaveURL('/classes');

  const otherDevice = await openDevice();
  await otherDevice.goto('/');
  await submitSignIn(otherDevice, teacher);
  await expect(otherDevice.getByText('Email or password is incorrect')).toBeVisible();
  await submitSignIn(otherDevice, { email: teacher.email, password: NEW_PASSWORD });
  await expect(otherDevice).toHaveURL('/classes');
});

test('an expired session recovers with a typed reset code and keeps its queue', async ({
  page,
  teacher,
  server,
  waitForMail,
}) => {
  await openSignedIn(page, teacher, '/settings/profile');
  await getField(page, 'Your name').fill('Mrs Hartley');
  await server.query('DELETE FROM sessions WHERE teacher_id = $1', [teacher.id]);
  await pressButton(page, 'Not now');
  await pressButton(page, 'Save');
  await page.reload();

  await pressButton(page, 'Forgotten password?');
  await getField(page, 'Code').fill(getMailCode(await waitForMail(teacher.email)).toLowerCase());
  await getField(page, 'New password').fill(NEW_PASSWORD);
  await pressButton(page, 'Save new password');

  await expect(page).toHaveURL('/classes');
  expect(await server.query('SELECT display_name FROM teachers WHERE id = $1', [teacher.id])).toEqual([
    { display_name: 'Mrs Hartley' },
  ]);
});

test('a new account takes the device’s time zone', async ({ page }) => {
  await page.goto('/sign-up');
  await getField(page, 'Your name').fill('Ms Rivera');
  await getField(page, 'Email').fill(` Rivera.${randomUUID()}@School.example `);
  await getField(page, 'Password').fill(NEW_PASSWORD);
  await page.keyboard.press('Enter');
  await expect(page).toHaveURL('/classes');

  await page.goto('/settings');

  await expect(page.getByRole('button', { name: 'Time zone, London' })).toBeVisible();
});

test('a bookmark opens after sign-in, and not again for the next teacher', async ({ page, teacher, createTeacher }) => {
  await page.goto('/settings/appearance');
  await submitSignIn(page, teacher);
  await expect(page).toHaveURL('/settings/appearance');

  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: 'Settings' }).click();
  await pressButton(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await submitSignIn(page, await createTeacher());

  await expect(page).toHaveURL('/classes');
});

test('deleting the account erases its classes and the device’s copy', async ({ page, teacher, server }) => {
  const classroom = await createClassroom(teacher);
  await openSignedIn(page, teacher, '/settings/delete-account');

  await getField(page, 'Password').fill(teacher.password);
  await pressButton(page, 'Delete my account');

  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  expect(await server.query('SELECT id FROM classrooms WHERE id = $1', [classroom.id])).toEqual([]);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(teacher.id);
});
