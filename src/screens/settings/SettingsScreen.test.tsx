import { screen, waitFor } from '@testing-library/react-native';
import { addHours } from 'date-fns';

import { pressButton } from '../../../test/accountForms';
import { buildTeacher } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';

test('the trial shows its days left', async () => {
  await renderApp({
    path: '/settings',
    teacher: buildTeacher({ trialEndsAt: addHours(new Date(), 60).toISOString() }),
  });

  expect(await screen.findByRole('button', { name: '3 days left in your trial, See plans' })).toBeOnTheScreen();
});

test('a subscriber sees the plan and no trial banner', async () => {
  await renderApp({ path: '/settings', teacher: buildTeacher({ entitlement: 'yearly' }) });

  expect(await screen.findByRole('button', { name: 'Plan, Yearly' })).toBeOnTheScreen();
  expect(screen.queryByText('See plans')).toBeNull();
});

test('choosing a sound previews it', async () => {
  const { user, services } = await renderApp({ path: '/settings' });
  await pressButton(user, /^Too loud/);

  await user.press(await screen.findByRole('radio', { name: 'Frog' }));

  expect(services.soundPlayer).toMatchObject({ playedSoundIds: ['frog'] });
});

test('a choice is saved for its event only', async () => {
  const { user, server } = await renderApp({ path: '/settings' });
  await pressButton(user, /^Points given/);

  await user.press(await screen.findByRole('radio', { name: 'None' }));
  await pressButton(user, 'Done');

  expect(screen.getByRole('button', { name: 'Points given, None' })).toBeOnTheScreen();
  await waitFor(() =>
    expect(server.operations).toEqual([expect.objectContaining({ soundPrefs: { pointsGiven: 'none' } })]),
  );
});

test('a confirmed sign-out leads to Sign in', async () => {
  const { user } = await renderApp({ path: '/settings' });
  await pressButton(user, 'Sign out');

  await user.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1)!);

  expect(await screen.findByRole('heading', { name: 'Welcome back' })).toBeOnTheScreen();
});

test('signing out with unsynced changes warns first', async () => {
  const { user, server } = await renderApp({ path: '/settings' });
  await pressButton(user, /^Points given/);
  server.setOffline(true);
  await user.press(await screen.findByRole('radio', { name: 'Frog' }));
  await pressButton(user, 'Done');

  await pressButton(user, 'Sign out');

  expect(screen.getByRole('heading', { name: '1 change hasn’t synced' })).toBeOnTheScreen();
});

test('Privacy says what is stored about students', async () => {
  const { user } = await renderApp({ path: '/settings' });

  await pressButton(user, 'Privacy');

  expect(await screen.findByRole('heading', { name: 'About your students' })).toBeOnTheScreen();
});
