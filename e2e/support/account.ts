import type { Page } from '@playwright/test';

import type { ReceivedMail } from '../../dev/mail/smtpSink';
import type { TestServer } from '../../dev/testServer';
import { getButton } from './board';

export function getMailLink(mail: ReceivedMail) {
  return /https?:\/\/\S+/.exec(mail.text)![0];
}

export function getMailCode(mail: ReceivedMail) {
  return /code in the app: (\w+)/.exec(mail.text)![1];
}

/** Screens lower in the stack stay in the page, hidden. A role query skips them, and a label query would not. */
export function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

export function pressButton(page: Page, name: string | RegExp) {
  return getButton(page, name).click();
}

export async function submitSignIn(page: Page, { email, password }: { email: string; password: string }) {
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(password);
  await pressButton(page, 'Sign in');
}

export function endTrial(server: TestServer, teacherId: string) {
  return server.query(`UPDATE teachers SET trial_ends_at = now() - interval '2 days' WHERE id = $1`, [teacherId]);
}
