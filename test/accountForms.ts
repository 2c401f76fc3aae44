import { screen, type UserEventInstance } from '@testing-library/react-native';

/** Replaces the text of each field, by label, and then presses the button named `buttonName`. */
export async function submitForm(user: UserEventInstance, fields: Record<string, string>, buttonName: string) {
  for (const [label, text] of Object.entries(fields)) {
    await user.paste(await screen.findByLabelText(label), text);
  }
  await pressButton(user, buttonName);
}

export async function pressButton(user: UserEventInstance, name: string | RegExp) {
  await user.press(await screen.findByRole('button', { name }));
}
