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

test('a reload on a class’s screen keeps the way back to its board', async ({ page, teacher }) => {
  const classroom = await createClassroom(teacher);
  await openSignedIn(page, teacher, `/classes/${classroom.id}/groups`);

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page).toHaveURL(`/classes/${classroom.id}`);
});
