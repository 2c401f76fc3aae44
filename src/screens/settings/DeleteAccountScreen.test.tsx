import { screen } from '@testing-library/react-native';

import { ApiError } from '../../../dev/inMemoryServer/http';
import { submitForm } from '../../../test/accountForms';
import { buildClassroom, buildMember } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';

const path = '/settings/delete-account';
const colleague = buildMember({ teacherId: 'okafor', displayName: 'Mr Okafor' });

test('an owned class is named with the co-teachers who lose it', async () => {
  await renderApp({
    path,
    classrooms: [buildClassroom({ members: [buildMember(), { ...colleague, role: 'coteacher' }] })],
  });

  expect(await screen.findByText('Mr Okafor will lose it too')).toBeOnTheScreen();
});

test('another owner’s class is not listed', async () => {
  await renderApp({ path, classrooms: [buildClassroom({ members: [colleague, buildMember({ role: 'coteacher' })] })] });

  await screen.findByText('This can’t be undone');
  expect(screen.queryByText('4B')).toBeNull();
});

test('deleting signs the teacher out', async () => {
  const { user, server, services } = await renderApp({ path });
  server.addRoute('DELETE /account', () => undefined);

  await submitForm(user, { Password: 'my password' }, 'Delete my account');

  await screen.findByText('Your account has been deleted');
  expect(await services.tokenStorage.loadSession()).toBeNull();
});

test('a wrong password keeps the session', async () => {
  const { user, server, services } = await renderApp({ path });
  server.addRoute('DELETE /account', () => {
    throw new ApiError(403, 'wrong_password');
  });

  await submitForm(user, { Password: 'wrong password' }, 'Delete my account');

  await screen.findByText('That isn’t your current password');
  expect(await services.tokenStorage.loadSession()).not.toBeNull();
});
