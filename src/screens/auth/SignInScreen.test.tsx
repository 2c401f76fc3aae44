import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { DEFAULT_PASSWORD } from '../../../dev/inMemoryServer/InMemoryServer';
import { pressButton, submitForm } from '../../../test/accountForms';
import { renderApp } from '../../../test/renderApp';

const renderSignIn = () => renderApp({ path: '/sign-in', isSignedIn: false });

test('correct credentials lead to Classes', async () => {
  const { user, teacher } = await renderSignIn();

  await submitForm(user, { Email: ` ${teacher.email} `, Password: DEFAULT_PASSWORD }, 'Sign in');

  expect(await screen.findByRole('tab', { name: 'Classes', selected: true })).toBeOnTheScreen();
});

test('a wrong password says that the email or password is incorrect', async () => {
  const { user, teacher } = await renderSignIn();

  await submitForm(user, { Email: teacher.email, Password: 'wrong password' }, 'Sign in');

  expect(await screen.findByText('Email or password is incorrect')).toBeOnTheScreen();
});

test('an unreachable server gives a retry message and keeps the email', async () => {
  const { user, teacher, server } = await renderSignIn();
  server.setOffline(true);

  await submitForm(user, { Email: teacher.email, Password: DEFAULT_PASSWORD }, 'Sign in');

  expect(await screen.findByText(/Check your connection and try again/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(teacher.email);
});

test('the password can be shown', async () => {
  const { user } = await renderSignIn();
  expect(await screen.findByLabelText('Password')).toHaveProp('secureTextEntry', true);

  await pressButton(user, 'Show password');

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

test('the picture gives way to the keyboard, and the button stays', async () => {
  await renderSignIn();
  await screen.findByText('Notice the good in every child');
  const eventName = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';

  await act(async () => DeviceEventEmitter.emit(eventName, { endCoordinates: { screenY: 500, height: 300 } }));

  expect(screen.queryByText('Notice the good in every child')).toBeNull();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('a link that needs a session opens after sign-in, with a way back', async () => {
  const { user, teacher } = await renderApp({ path: '/settings/appearance', isSignedIn: false });

  await submitForm(user, { Email: teacher.email, Password: DEFAULT_PASSWORD }, 'Sign in');

  expect(await screen.findByRole('heading', { name: 'Appearance' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
});
