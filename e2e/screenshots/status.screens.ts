import { randomUUID } from 'node:crypto';

import { test } from '../support/captureScreen';
import { expect, openSignedIn } from '../support/fixtures';

test('a class that is not available', async ({ page, teacher, captureScreen }) => {
  await openSignedIn(page, teacher, `/classes/${randomUUID()}`);
  await expect(page.getByRole('heading', { name: 'This class isn’t here' })).toBeVisible();

  await captureScreen('missing-class');
});
