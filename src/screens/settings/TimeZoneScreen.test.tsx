import { screen, waitFor } from '@testing-library/react-native';

import { buildTeacher } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';

const path = '/settings/time-zone';

test('a zone found by its country is saved', async () => {
  const { user, server } = await renderApp({ path });

  await user.paste(await screen.findByLabelText('Search time zones'), 'japan');
  await user.press(await screen.findByRole('radio', { name: /^Tokyo/ }));

  await waitFor(() => expect(server.operations).toMatchObject([{ type: 'update_teacher', timeZone: 'Asia/Tokyo' }]));
});

test('a zone stored under a deprecated name is shown as selected', async () => {
  await renderApp({ path, teacher: buildTeacher({ timeZone: 'Asia/Calcutta' }) });

  expect(await screen.findByRole('radio', { name: /^Kolkata/ })).toBeChecked();
});
