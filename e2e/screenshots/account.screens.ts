import { getField, pressButton, submitSignIn } from '../support/account';
import { test } from '../support/captureScreen';
import { createClassroom, expect, openSignedIn, shareClassroom } from '../support/fixtures';

test('signed-out screens', async ({ page, context, captureScreen }) => {
  await page.goto('/');
  await expect(page.getByRole('heading', { name: 'Welcome back' })).toBeVisible();
  await captureScreen('sign-in', ['phone', 'dark', 'small', 'tablet', 'desktop', 'landscape']);

  await submitSignIn(page, { email: 'nobody@school.example', password: 'wrong password' });
  await expect(page.getByText('Email or password is incorrect')).toBeVisible();
  await captureScreen('sign-in-error', ['phone', 'small']);

  await context.route('**/auth/login', (route) => route.abort());
  await pressButton(page, 'Sign in');
  await expect(page.getByText('Can’t reach Tallywood')).toBeVisible();
  await captureScreen('sign-in-offline', ['phone', 'small']);

  await pressButton(page, 'Forgotten password?');
  await captureScreen('forgot-password');

  await pressButton(page, 'Email me a code');
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
  await captureScreen('reset-password', ['phone', 'dark', 'small', 'desktop']);

  await page.goto('/sign-up');
  await expect(page.getByRole('heading', { name: 'Create your account' })).toBeVisible();
  await captureScreen('sign-up');

  await pressButton(page, 'Create account');
  await expect(page.getByText('Enter your name')).toBeVisible();
  await captureScreen('sign-up-errors', ['phone', 'small']);
});

test('Settings and its screens', async ({ page, teacher, createTeacher, captureScreen }) => {
  const classroom = await createClassroom(teacher);
  await createClassroom(teacher, { name: 'Forest Club' });
  await shareClassroom(classroom.id, teacher, await createTeacher({ displayName: 'Mr Okafor' }));
  await openSignedIn(page, teacher, '/settings');
  await expect(page.getByRole('button', { name: 'Co-teachers, Mr Okafor' })).toBeVisible();
  await captureScreen('settings');

  await pressButton(page, /^Points given/);
  await captureScreen('settings-sound', ['phone', 'dark', 'small', 'desktop']);
  await pressButton(page, 'Done');

  await page.getByText('We keep a nickname').scrollIntoViewIfNeeded();
  await captureScreen('settings-scrolled', ['phone', 'small']);

  for (const [buttonName, screenName] of [
    [/^Profile/, 'profile'],
    [/^Time zone/, 'time-zone'],
    ['Appearance', 'appearance'],
    ['Change password', 'change-password'],
    ['Privacy', 'privacy'],
    ['Delete account', 'delete-account'],
  ] as const) {
    await pressButton(page, buttonName);
    await captureScreen(screenName, ['phone', 'dark', 'small', 'desktop']);
    await pressButton(page, 'Back');
  }

  await pressButton(page, /^Time zone/);
  await getField(page, 'Search time zones').fill('Narnia');
  await captureScreen('time-zone-empty', ['phone']);
});

test('unsynced changes at sign-out and after the session expires', async ({
  page,
  context,
  teacher,
  server,
  captureScreen,
}) => {
  await context.route('**/ops', (route) => route.abort());
  await openSignedIn(page, teacher, '/settings/profile');
  await getField(page, 'Your name').fill('Mrs Hartley');
  await pressButton(page, 'Save');
  await page.getByRole('tab', { name: 'Settings' }).click();
  await pressButton(page, 'Sign out');
  await expect(page.getByRole('heading', { name: '1 change hasn’t synced' })).toBeVisible();
  await captureScreen('sign-out-unsynced', ['phone', 'small']);

  await server.query('DELETE FROM sessions WHERE teacher_id = $1', [teacher.id]);
  await context.unroute('**/ops');
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Sign in again' })).toBeVisible();
  await captureScreen('expired-session', ['phone', 'dark', 'small']);
});
