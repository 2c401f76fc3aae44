import { createClassroom, expect, openSignedIn, test } from './support/fixtures';

test('the controls of an inactive tab cannot take the focus', async ({ page, teacher }) => {
  await createClassroom(teacher);
  await page.setViewportSize({ width: 390, height: 844 });
  await openSignedIn(page, teacher);
  await page.getByRole('tab', { name: 'Tools' }).click();
  await expect(page.getByRole('heading', { name: 'Tools' })).toBeVisible();
  const newClassButton = page.getByRole('button', { name: 'New class', includeHidden: true });

  await newClassButton.focus();

  await expect(newClassButton).not.toBeFocused();
});
