import { screen } from '@testing-library/react-native';
import { getCalendars } from 'expo-localization';

import { submitForm } from '../../../test/accountForms';
import { renderApp } from '../../../test/renderApp';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

const FIELDS = { 'Your name': ' Mr  Okafor ', Email: 'okafor@school.example', Password: 'a long password' };

function renderSignUp(timeZone = 'Europe/London') {
  (getCalendars as jest.Mock).mockReturnValue([{ timeZone }]);
  return renderApp({ path: '/sign-up', isSignedIn: false });
}

test('a new account has the cleaned name and leads to Classes', async () => {
  const { user, server } = await renderSignUp();

  await submitForm(user, FIELDS, 'Create account');

  expect(await screen.findByRole('tab', { name: 'Classes', selected: true })).toBeOnTheScreen();
  expect(server.requests[0].body).toMatchObject({ displayName: 'Mr Okafor', email: FIELDS.Email });
});

test.each([
  ['Asia/Calcutta', 'Asia/Calcutta'],
  ['GMT+05:30', 'UTC'],
])('a device in %s signs up with the time zone %s', async (deviceTimeZone, timeZone) => {
  const { user, server } = await renderSignUp(deviceTimeZone);

  await submitForm(user, FIELDS, 'Create account');

  await screen.findByRole('tab', { name: 'Classes' });
  expect(server.requests[0].body).toMatchObject({ timeZone });
});

test('a short password is refused before any request', async () => {
  const { user, server } = await renderSignUp();

  await submitForm(user, { ...FIELDS, Password: 'short' }, 'Create account');

  expect(await screen.findByText('Use at least 8 characters')).toBeOnTheScreen();
  expect(server.requests).toEqual([]);
});

test('an email that has an account points to sign-in', async () => {
  const { user, teacher } = await renderSignUp();

  await submitForm(user, { ...FIELDS, Email: teacher.email }, 'Create account');

  expect(await screen.findByText(/already has an account/)).toBeOnTheScreen();
});
