import { screen, waitFor } from '@testing-library/react-native';

import { DEFAULT_PASSWORD } from '../../../dev/inMemoryServer/InMemoryServer';
import { pressButton, submitForm } from '../../../test/accountForms';
import { renderApp } from '../../../test/renderApp';

/** Saves a new name with a revoked token, which leaves one operation in the queue. */
async function renderExpiredSession() {
  const app = await renderApp({ path: '/settings/profile' });
  await app.user.paste(await screen.findByLabelText('Your name'), 'Mrs Hartley');
  app.server.revokeTokens();
  await pressButton(app.user, 'Save');
  await screen.findByText('1 change saved on this device');
  return app;
}

test('the password resumes the session and sends the queue', async () => {
  const { user, server } = await renderExpiredSession();

  await submitForm(user, { Password: DEFAULT_PASSWORD }, 'Sign in');

  await waitFor(() => expect(screen.queryByText('Sign in again')).toBeNull());
  expect(server.operations).toMatchObject([{ type: 'update_teacher', displayName: 'Mrs Hartley' }]);
});

test('the question can be postponed', async () => {
  const { user } = await renderExpiredSession();

  await pressButton(user, 'Not now');

  expect(screen.queryByText('Sign in again')).toBeNull();
});

test('signing out instead warns about the queue', async () => {
  const { user } = await renderExpiredSession();

  await pressButton(user, 'Sign out');

  expect(screen.getByRole('heading', { name: '1 change hasn’t synced' })).toBeOnTheScreen();
});
