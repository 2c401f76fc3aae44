import { FULL_CLASS_NICKNAMES } from './support/displayPage';
import { createClassroom, expect, openSignedIn, test } from './support/fixtures';

test('a search from a scrolled All classrooms keeps the focus and shows its match', async ({ page, teacher }) => {
  await createClassroom(teacher, { nicknames: FULL_CLASS_NICKNAMES });
  await openSignedIn(page, teacher, '/all-classrooms');
  const firstRow = page.getByRole('button', { name: /^Rank/ }).first();
  await firstRow.hover();
  await page.mouse.wheel(0, 2000);
  await expect(firstRow).not.toBeInViewport();

  await page.getByRole('button', { name: 'Search' }).click();
  await page.keyboard.type('z');
  await expect(firstRow).toBeInViewport();
  await page.keyboard.type('oe');

  await expect(page.getByRole('textbox')).toHaveValue('zoe');
  await expect(page.getByRole('button', { name: /^Rank/ })).toHaveText([/Zoë/]);
});
