import { act, screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit';

import { ApiError } from '../../../dev/inMemoryServer/http';
import type { InMemoryServer } from '../../../dev/inMemoryServer/InMemoryServer';
import { pressButton, submitForm } from '../../../test/accountForms';
import { buildTeacher, TEACHER_ID } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';

const CODE = 'K7M2QX9A';
const NEW_PASSWORD = 'a new password';
const EMAIL = buildTeacher().email;
const LINK_PATH = `/reset-password?email=${encodeURIComponent(EMAIL)}&code=${CODE}`;

function configureServer(server: InMemoryServer) {
  server.addRoute('POST /auth/forgot', () => undefined);
  server.addRoute<{ code: string; password: string }>('POST /auth/reset', ({ body }) => {
    if (body.code !== CODE) throw new ApiError(400, 'invalid_reset_code');
    server.passwords.set(TEACHER_ID, body.password);
  });
}

test('a forgotten password is replaced with a typed code', async () => {
  const { user } = await renderApp({ path: '/forgot-password', isSignedIn: false, configureServer });
  await submitForm(user, { Email: EMAIL }, 'Email me a code');

  await submitForm(user, { Code: 'k7m2 qx9a', 'New password': NEW_PASSWORD }, 'Save new password');

  expect(await screen.findByRole('tab', { name: 'Classes' })).toBeOnTheScreen();
});

test('the link needs only the new password', async () => {
  const { user } = await renderApp({ path: LINK_PATH, isSignedIn: false, configureServer });

  await submitForm(user, { 'New password': NEW_PASSWORD }, 'Save new password');

  expect(await screen.findByRole('tab', { name: 'Classes' })).toBeOnTheScreen();
});

test('a wrong code is explained', async () => {
  const { user } = await renderApp({ path: LINK_PATH, isSignedIn: false, configureServer });

  await submitForm(user, { Code: 'AAAAAAAA', 'New password': NEW_PASSWORD }, 'Save new password');

  expect(await screen.findByText(/wrong or has expired/)).toBeOnTheScreen();
});

test('a new code can be requested', async () => {
  const { user, server } = await renderApp({ path: LINK_PATH, isSignedIn: false, configureServer });

  await pressButton(user, 'Send a new code');

  await screen.findByText('Check your email for a new code');
  expect(server.requests).toMatchObject([{ route: 'POST /auth/forgot', body: { email: EMAIL } }]);
});

test('a failed sign-in after the reset leads to Sign in, since the code is spent', async () => {
  const { user, server } = await renderApp({ path: LINK_PATH, isSignedIn: false, configureServer });
  server.addRoute('POST /auth/login', () => {
    throw new ApiError(503, 'service_unavailable');
  });

  await submitForm(user, { 'New password': NEW_PASSWORD }, 'Save new password');

  expect(await screen.findByRole('heading', { name: 'Welcome back' })).toBeOnTheScreen();
});

test('another teacher’s link does not replace the session', async () => {
  const path = `/reset-password?email=okafor%40school.example&code=${CODE}`;
  const { user, server } = await renderApp({ path, configureServer });

  await submitForm(user, { 'New password': NEW_PASSWORD }, 'Save new password');

  await screen.findByRole('tab', { name: 'Classes' });
  expect(server.requests.map(({ route }) => route)).not.toContain('POST /auth/login');
});

test('a link that was waiting for sign-in opens after the reset', async () => {
  const { user, server } = await renderApp({ path: '/settings/appearance', isSignedIn: false, configureServer });
  // A real response arrives after React has rendered, and the in-memory one would not.
  let sendToken = noop;
  const tokenPromise = new Promise((resolve) => (sendToken = () => resolve({ token: server.createToken(TEACHER_ID) })));
  server.addRoute('POST /auth/login', () => tokenPromise);
  await submitForm(user, { Email: EMAIL }, 'Forgotten password?');
  await pressButton(user, 'Email me a code');

  await submitForm(user, { Code: CODE, 'New password': NEW_PASSWORD }, 'Save new password');
  await act(async () => sendToken());

  expect(await screen.findByRole('heading', { name: 'Appearance' })).toBeOnTheScreen();
});
