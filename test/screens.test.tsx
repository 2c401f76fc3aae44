import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { LINKING } from '@/navigation/linking';

import { buildClassroom, buildStudent } from './builders';
import { renderApp } from './renderApp';

const SIGNED_OUT_SCREENS = ['SignIn', 'SignUp', 'ForgotPassword'];
const FAILURE_TITLES = /Something went wrong|This class isn’t here/;

/** Returns the name and the path of every screen in a linking configuration. */
function listScreens(screens) {
  return Object.entries<any>(screens).flatMap(([name, config]) =>
    config.screens ? listScreens(config.screens) : [[name, config.path ?? config]],
  );
}

/** A browser shows a string that no `Text` encloses, and a phone does not. */
function findBareStrings(node) {
  if (typeof node === 'string') return [node];
  if (['Text', 'RNSVGText'].includes(node.type)) return [];
  return (node.children ?? []).flatMap(findBareStrings);
}

test.each(listScreens(LINKING.config!.screens))('%s opens at /%s', async (name, path) => {
  const student = buildStudent();

  await renderApp({
    path: path.replace(':studentId', student.id).replace('/:code?', ''),
    classrooms: [buildClassroom({ students: [student] })],
    isSignedIn: !SIGNED_OUT_SCREENS.includes(name),
  });

  expect(await screen.findAllByRole('heading')).not.toHaveLength(0);
  expect(screen.queryByText(FAILURE_TITLES)).toBeNull();
  expect(findBareStrings(screen.root)).toEqual([]);
});

test('an https invitation link opens its screen with the code', async () => {
  await renderApp();
  const [, receiveLink] = jest.mocked(Linking.addEventListener).mock.lastCall!;

  await act(async () => receiveLink({ url: 'https://points.example.org/invite/ABCD2345' }));

  expect(await screen.findByLabelText('Invitation code')).toHaveDisplayValue('ABCD2345');
});
