import type { Page } from '@playwright/test';
import which from 'which';

import type { TeacherAccount } from './demo/teacherAccount';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Playwright's launch options for the Chromium at `CHROMIUM_PATH` or on the `PATH`. */
export function getChromiumLaunchOptions(): { executablePath: string } {
  const executablePath =
    process.env.CHROMIUM_PATH ?? EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error(`None of ${EXECUTABLE_NAMES.join(', ')} is on the PATH: set CHROMIUM_PATH`);
  return { executablePath };
}

/** Opens `path` with `teacher`'s session already stored, as after an earlier sign-in. */
export async function openSignedIn(page: Page, teacher: TeacherAccount, path = '/classes'): Promise<void> {
  await page.goto('/manifest.json');
  const session = JSON.stringify({ teacherId: teacher.id, token: teacher.token });
  await page.evaluate((value) => localStorage.setItem('tallywood.session', value), session);
  await page.goto(path);
}
