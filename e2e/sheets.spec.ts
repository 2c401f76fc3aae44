import { getButton, getTile } from './support/board';
import { createClassroom, expect, openSignedIn, test } from './support/fixtures';

const OUTSIDE_THE_SHEET = { x: 5, y: 5 };

/** Opens Ana's sheet, and clicks the backdrop `delayMs` later on the page's clock. */
async function clickBackdropAfter(page, teacher, delayMs) {
  const classroom = await createClassroom(teacher);
  await page.addInitScript(() => {
    window.clockTime = 0;
    performance.now = () => window.clockTime;
  });
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openSignedIn(page, teacher, `/classes/${classroom.id}`);
  await getTile(page, 'Ana').click();
  await expect(getButton(page, /^Kindness/)).toBeInViewport();
  await page.evaluate((time) => (window.clockTime = time), delayMs);
  await page.mouse.click(OUTSIDE_THE_SHEET.x, OUTSIDE_THE_SHEET.y);
}

test('the second click of a double click on a tile leaves its sheet open', async ({ page, teacher }) => {
  await clickBackdropAfter(page, teacher, 150);

  await getButton(page, /^Kindness/).click();

  await expect(getButton(page, 'Ana, 2 points')).toBeVisible();
});

test('a later click outside a sheet closes it', async ({ page, teacher }) => {
  await clickBackdropAfter(page, teacher, 1000);

  await expect(getButton(page, /^Kindness/)).toBeHidden();
});
