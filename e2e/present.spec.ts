import { buildKindnessAward } from './support/board';
import { FULL_CLASS_NICKNAMES } from './support/displayPage';
import { createClassroom, expect, openSignedIn, test } from './support/fixtures';

test('Present celebrates an award from another device with confetti', async ({ page, teacher }) => {
  const classroom = await createClassroom(teacher);
  await openSignedIn(page, teacher, `/classes/${classroom.id}/present`);
  await expect(page.getByRole('img', { name: 'Ana, 0 points' })).toBeVisible();

  await teacher.sendOperations(buildKindnessAward(classroom, ['Ana']));

  await expect(page.getByRole('img', { name: 'Ana, 2 points' }).getByTestId('confetti')).toBeAttached();
});

test('Present takes the whole screen until the teacher stops presenting', async ({ page, teacher }) => {
  const classroom = await createClassroom(teacher);
  const isFullScreen = () => page.evaluate(() => document.fullscreenElement !== null);
  await openSignedIn(page, teacher, `/classes/${classroom.id}/print`);

  await page.getByRole('button', { name: 'Present' }).click();
  await expect.poll(isFullScreen).toBe(true);

  await page.getByRole('button', { name: 'Stop presenting' }).click();
  await expect.poll(isFullScreen).toBe(false);
});

for (const layout of ['grid', 'leaderboard', 'groups']) {
  test(`the ${layout} layout shows the whole nickname of 60 students on a projector`, async ({ page, teacher }) => {
    const classroom = await createClassroom(teacher, { nicknames: FULL_CLASS_NICKNAMES, groupNames: ['Oak', 'Ash'] });
    await page.setViewportSize({ width: 1280, height: 720 });
    await openSignedIn(page, teacher, `/classes/${classroom.id}/present?layout=${layout}`);
    const tiles = page.getByRole('img', { name: /0 points/ });

    const countFittingTiles = () =>
      tiles.evaluateAll(
        (elements) =>
          elements.filter((tile) => {
            const { right, bottom } = tile.getBoundingClientRect();
            const hasOverflow = tile.scrollWidth > tile.clientWidth || tile.scrollHeight > tile.clientHeight;
            return right <= innerWidth && bottom <= innerHeight && !hasOverflow;
          }).length,
      );
    await expect.poll(countFittingTiles).toBe(60);
  });
}
