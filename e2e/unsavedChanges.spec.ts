import { getButton } from './support/board';
import { createClassroom, expect, openSignedIn, test } from './support/fixtures';

test.beforeEach(async ({ page, teacher }) => {
  const classroom = await createClassroom(teacher);
  await openSignedIn(page, teacher, `/classes/${classroom.id}`);
  await getButton(page, 'Class menu').click();
  await getButton(page, /^Behaviours/).click();
  await getButton(page, 'Add behaviour').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Bravery');
});

test("the browser's Back asks before it discards a sheet's text", async ({ page }) => {
  await page.evaluate(() => history.back());
  await getButton(page, 'Keep editing').click();

  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Bravery');
});

test("a reload asks before it discards a sheet's text", async ({ page }) => {
  const dialogTypes: string[] = [];
  page.on('dialog', (dialog) => {
    dialogTypes.push(dialog.type());
    void dialog.accept();
  });

  await page.reload();

  expect(dialogTypes).toEqual(['beforeunload']);
});
