import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createFakePush, emitTestMessage } from '../../../dev/fakePush';
import { ApiError } from '../../../dev/inMemoryServer/http';
import { DEFAULT_PASSWORD } from '../../../dev/inMemoryServer/InMemoryServer';
import { pressButton, submitForm } from '../../../test/accountForms';
import { buildClassroom, buildMember, buildTeacher } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';

const CODE = 'K7M2QX9A';
const CREDENTIALS = { Email: buildTeacher().email, Password: DEFAULT_PASSWORD };

const renderSignedOutLink = () => renderApp({ path: `/invite/${CODE}`, isSignedIn: false });
const findCodeField = () => screen.findByLabelText('Invitation code');

function receiveLink(url: string) {
  const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall!;
  return act(async () => listener({ url }));
}

test('a typed code opens the shared class', async () => {
  const classroom = buildClassroom({ members: [buildMember({ teacherId: 'okafor' })] });
  const { user, server } = await renderApp({ path: '/invite', classrooms: [classroom] });
  server.addRoute<{ code: string }>('POST /invitations/accept', ({ body }) => {
    if (body.code !== CODE) throw new ApiError(404, 'invitation_not_found');
    server.saveClassroom({ ...classroom, members: [...classroom.members, buildMember({ role: 'coteacher' })] });
    return { classId: classroom.id };
  });

  await submitForm(user, { 'Invitation code': 'k7m2 qx9a' }, 'Join class');

  expect(await screen.findByRole('button', { name: 'Ana, 0 points' })).toBeOnTheScreen();
});

test.each([
  ['invitation_not_found', /can’t find that invitation/],
  ['invitation_used', /already been used/],
  ['invitation_revoked', /was cancelled/],
  ['invitation_expired', /has expired/],
  ['already_member', /You’re already in this class/],
  ['too_many_attempts', /Too many tries/],
] as const)('%s has its own message', async (errorCode, message) => {
  const { user, server } = await renderApp({ path: `/invite/${CODE}` });
  server.addRoute('POST /invitations/accept', () => {
    throw new ApiError(409, errorCode);
  });

  await pressButton(user, 'Join class');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('a link that starts the app survives sign-in', async () => {
  const { user } = await renderSignedOutLink();
  await pressButton(user, 'Sign in');

  await submitForm(user, CREDENTIALS, 'Sign in');

  expect(await findCodeField()).toHaveDisplayValue(CODE);
});

test('a link that arrives while the app is open survives sign-up', async () => {
  const { user } = await renderApp({ path: '/sign-in', isSignedIn: false });
  await receiveLink(`tallywood://invite/${CODE}`);
  await pressButton(user, 'Create an account');

  await submitForm(
    user,
    { ...CREDENTIALS, 'Your name': 'Mr Okafor', Email: 'okafor@school.example' },
    'Create account',
  );

  expect(await findCodeField()).toHaveDisplayValue(CODE);
});

test('a link survives a password reset', async () => {
  const { user, server } = await renderSignedOutLink();
  server.addRoute('POST /auth/reset', () => undefined);
  await receiveLink(`tallywood://reset-password?email=${CREDENTIALS.Email}&code=AAAAAAAA`);

  await submitForm(user, { 'New password': DEFAULT_PASSWORD }, 'Save new password');

  expect(await findCodeField()).toHaveDisplayValue(CODE);
});

test('a declined link does not open again for the next teacher', async () => {
  const { user } = await renderSignedOutLink();
  await pressButton(user, 'Sign in');
  await submitForm(user, CREDENTIALS, 'Sign in');
  await findCodeField();
  await pressButton(user, 'Back');
  await user.press(await screen.findByRole('tab', { name: 'Settings' }));
  await pressButton(user, 'Sign out');
  await user.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1)!);

  await submitForm(user, CREDENTIALS, 'Sign in');

  expect(await screen.findByRole('tab', { name: 'Classes', selected: true })).toBeOnTheScreen();
});

test('the server’s notice leads to the code field', async () => {
  const { user, server, changeServer } = await renderApp();

  await changeServer(() => server.broadcastEvent({ type: 'invitation_received' }));
  await pressButton(user, 'Enter code');

  expect(await findCodeField()).toHaveDisplayValue('');
});

test('the fake Push emits a test notice', async () => {
  await renderApp({ services: { createPush: createFakePush } });

  await act(async () => emitTestMessage());

  expect(screen.getByText('You’re invited to co-teach')).toBeOnTheScreen();
});
