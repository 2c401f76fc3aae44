import { fireEventAsync, screen, userEvent } from '@testing-library/react-native';

/** Waits for the control with `role` and the accessible `name`, and presses it. */
export async function pressControl(name: string | RegExp, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name }));
}

/** Waits for the field labelled `label`, and replaces its text as a paste would. */
export async function fillField(label: string, text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}
