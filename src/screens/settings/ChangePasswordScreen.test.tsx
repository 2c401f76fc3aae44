import { screen } from '@testing-library/react-native';

import { ApiError } from '../../../dev/inMemoryServer/http';
import { submitForm } from '../../../test/accountForms';
import { renderApp } from '../../../test/renderApp';

const FIELDS = { 'Current password': 'old password', 'New password': 'new password' };

test('both passwords are sent, and the change is confirmed', async () => {
  const { user, server } = await renderApp({ path: '/settings/password' });
  const handler = jest.fn();
  server.addRoute('POST /account/password', handler);

  await submitForm(user, FIELDS, 'Save new password');

  await screen.findByText('Password changed');
  expect(handler.mock.lastCall[0].body).toEqual({ currentPassword: 'old password', newPassword: 'new password' });
});

test('a wrong current password is explained', async () => {
  const { user, server } = await renderApp({ path: '/settings/password' });
  server.addRoute('POST /account/password', () => {
    throw new ApiError(403, 'wrong_password');
  });

  await submitForm(user, FIELDS, 'Save new password');

  expect(await screen.findByText('That isn’t your current password')).toBeOnTheScreen();
});
