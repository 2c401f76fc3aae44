import { act, screen } from '@testing-library/react-native';
import ActionSheet from 'react-native-actions-sheet';

import { fillField, pressControl } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

beforeEach(async () => {
  await renderApp({ path: '/tools/timer' });
  await pressControl('Set another time');
});

test('a swipe asks before it discards typed text', async () => {
  // The library's gesture keeps the callback of the sheet's first render.
  const { onRequestClose } = screen.UNSAFE_getByType(ActionSheet).props;
  await fillField('Minutes', '12');

  await act(async () => onRequestClose());

  expect(screen.getByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
});

test('keeping on editing keeps the typed text', async () => {
  await fillField('Minutes', '12');
  await pressControl('Close');

  await pressControl('Keep editing');

  expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('12');
});

test('discarding closes the dialog and the sheet', async () => {
  await fillField('Minutes', '12');
  await pressControl('Close');

  await pressControl('Discard');

  expect(screen.queryByLabelText('Minutes', { includeHiddenElements: true })).toBeNull();
});
