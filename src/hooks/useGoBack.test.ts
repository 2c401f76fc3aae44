import { screen } from '@testing-library/react-native';

import { pressControl } from '../../test/interactions';
import { renderApp } from '../../test/renderApp';

test('Back from a class’s screen that a link opened leads to its board', async () => {
  await renderApp({ path: '/classes/:classId/groups' });

  await pressControl('Back');

  expect(await screen.findByRole('button', { name: 'Class menu' })).toBeOnTheScreen();
});

test('Back from another screen that a link opened leads to Classes', async () => {
  await renderApp({ path: '/settings/appearance' });

  await pressControl('Back');

  expect(await screen.findByRole('heading', { name: 'Classes' })).toBeOnTheScreen();
});
