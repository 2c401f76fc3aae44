import { fireEventAsync, screen } from '@testing-library/react-native';

/** Presses a button without advancing fake timers, unlike `user.press`. */
export async function pressButton(name: string | RegExp, role: 'button' | 'radio' = 'button') {
  await fireEventAsync.press(screen.getByRole(role, { name }));
}
