import type { Page } from '@playwright/test';

import { getButton } from './support/board';
import { createClassroom, expect, openSignedIn, test } from './support/fixtures';

/** Headless Chromium has no screen to keep awake, so this records the locks that the app holds. */
const FAKE_WAKE_LOCK_SCRIPT = `
  window.heldLocks = new Set();
  navigator.wakeLock.request = async () => {
    const lock = { release: async () => heldLocks.delete(lock) };
    heldLocks.add(lock);
    return lock;
  };`;

function expectHeldLockCount(page: Page, lockCount: number) {
  return expect.poll(() => page.evaluate('heldLocks.size')).toBe(lockCount);
}

test.beforeEach(async ({ page, teacher }) => {
  const classroom = await createClassroom(teacher);
  await page.addInitScript(FAKE_WAKE_LOCK_SCRIPT);
  await openSignedIn(page, teacher, `/classes/${classroom.id}/present`);
  await expectHeldLockCount(page, 1);
});

test('leaving Present releases the wake lock', async ({ page }) => {
  await getButton(page, 'Stop presenting').click();

  await expectHeldLockCount(page, 0);
});

test('the wake lock is requested again when the tab becomes visible', async ({ page }) => {
  // A browser releases every lock while the tab is hidden.
  await page.evaluate('heldLocks.clear()');

  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

  await expectHeldLockCount(page, 1);
});
