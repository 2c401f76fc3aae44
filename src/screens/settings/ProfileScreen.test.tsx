import { screen, waitFor } from '@testing-library/react-native';

import { submitForm } from '../../../test/accountForms';
import { renderApp } from '../../../test/renderApp';

test('a new name is cleaned and saved', async () => {
  const { user, server } = await renderApp({ path: '/settings/profile' });

  await submitForm(user, { 'Your name': '  Mrs  Hartley ' }, 'Save');

  await waitFor(() => expect(server.operations).toMatchObject([{ displayName: 'Mrs Hartley' }]));
  expect(screen.queryByLabelText('Your name')).toBeNull();
});

test('leaving with an unsaved name asks first', async () => {
  const { user } = await renderApp({ path: '/settings/profile' });

  await submitForm(user, { 'Your name': 'Mrs Hartley' }, 'Back');

  expect(await screen.findByRole('button', { name: /^Discard/ })).toBeOnTheScreen();
});
