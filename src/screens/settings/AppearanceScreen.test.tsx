import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { DARK_COLORS } from '@/theme/colors';

import { renderApp } from '../../../test/renderApp';

const path = '/settings/appearance';

test('the dark theme applies at once', async () => {
  const { user } = await renderApp({ path });

  await user.press(await screen.findByRole('radio', { name: 'Dark' }));

  expect(screen.getByRole('heading', { name: 'Appearance' })).toHaveStyle({ color: DARK_COLORS.text });
});

test.each([
  ['High contrast', 'highContrast'],
  ['Larger text', 'largerText'],
  ['Reduced motion', 'reducedMotion'],
  ['Calm mode', 'reducedStimulation'],
])('%s is stored on the device as %s', async (name, key) => {
  const { user } = await renderApp({ path });

  await user.press(await screen.findByText(name));

  expect(JSON.parse((await AsyncStorage.getItem('appearance'))!).state[key]).toBe(true);
});
