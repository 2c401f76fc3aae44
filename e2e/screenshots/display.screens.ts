import { range } from 'es-toolkit';

import { test } from '../support/captureScreen';
import { buildKindnessAward } from '../support/board';
import { FULL_CLASS_NICKNAMES, getPill, openDisplay } from '../support/displayPage';
import { createClassroom, expect, openSignedIn } from '../support/fixtures';

const GROUP_NAMES = ['Oak', 'Ash', 'Birch', 'Willow', 'Maple', 'The Magnificent Mountain Rowan Explorers'];

test('Present', async ({ page, teacher, demo, captureScreen }) => {
  const { class5A } = demo;
  await openSignedIn(page, teacher, `/classes/${class5A.id}/present`);
  await expect(page.getByText('points together')).toBeVisible();
  await captureScreen('present', ['phone', 'dark', 'landscape', 'tablet']);

  await page.getByRole('button', { name: 'Board options' }).click();
  await page.getByRole('radio', { name: 'Points to spend' }).click();
  await captureScreen('present-options', ['phone']);
  await page.getByRole('radio', { name: 'Group columns' }).click();
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen('present-groups', ['phone', 'projector']);

  await page.goto(`/classes/${class5A.id}/present?layout=leaderboard`);
  await expect(page.getByText('points together')).toBeVisible();
  await captureScreen('present-leaderboard', ['dark', 'projector']);
});

test('Present celebrating', async ({ page, teacher, demo: { class5A }, captureScreen }) => {
  await openSignedIn(page, teacher, `/classes/${class5A.id}/present`);
  await expect(page.getByText('points together')).toBeVisible();
  // Awards are celebrated in turn, so these last through the captures.
  await teacher.sendOperations(...range(15).map(() => buildKindnessAward(class5A, ['Ivy'])));
  await expect(page.getByText('Well done')).toBeVisible();
  await captureScreen('present-award', ['dark', 'projector']);
});

test('Present with 0, 1 and 60 students', async ({ page, teacher, captureScreen }) => {
  const fullClass = await createClassroom(teacher, {
    name: 'Year 5 and 6 Wednesday Afternoon Science',
    nicknames: FULL_CLASS_NICKNAMES,
    groupNames: GROUP_NAMES,
  });
  await teacher.sendOperations(
    ...range(120).map(() => ({ ...buildKindnessAward(fullClass, ['Alexandria-Josephine']), points: 10 })),
  );
  await openSignedIn(page, teacher);
  for (const layout of ['grid', 'leaderboard', 'groups']) {
    await page.goto(`/classes/${fullClass.id}/present?layout=${layout}`);
    await expect(page.getByText('points together')).toBeVisible();
    await captureScreen(`present-60-${layout}`, ['small', 'desktop']);
  }
  for (const nicknames of [[], ['Ana']]) {
    const classroom = await createClassroom(teacher, { nicknames });
    await page.goto(`/classes/${classroom.id}/present`);
    await expect(page.getByRole('button', { name: 'Stop presenting' })).toBeVisible();
    await captureScreen(`present-${nicknames.length}`, ['phone', 'landscape']);
  }
});

test('Live Display and All classrooms', async ({ page, teacher, demo, captureScreen }) => {
  await teacher.sendOperations({ type: 'update_classroom', classId: demo.class4B.id, displayOpacity: 40 });
  await openSignedIn(page, teacher, `/classes/${demo.class4B.id}/live-display`);
  await expect(page.getByText('40%')).toBeVisible();
  await captureScreen('live-display');
  await page.getByRole('button', { name: 'Copy embed code' }).scrollIntoViewIfNeeded();
  await captureScreen('live-display-scrolled', ['phone', 'small']);
  await page.getByRole('button', { name: 'Make a new link' }).click();
  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Replace link' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('live-display-new-link-offline', ['phone']);
  await page.context().setOffline(false);

  await page.goto('/all-classrooms');
  await expect(page.getByText('by all-time points earned')).toBeVisible();
  await captureScreen('all-classrooms');
  await page.getByRole('button', { name: 'Search' }).click();
  await page.getByRole('textbox').fill('al');
  await captureScreen('all-classrooms-search', ['phone', 'small']);
  await page.getByRole('textbox').fill('Zebedee');
  await captureScreen('all-classrooms-no-match', ['phone']);
});

test('All classrooms without students', async ({ page, teacher, captureScreen }) => {
  await openSignedIn(page, teacher, '/all-classrooms');
  await expect(page.getByText('No students yet')).toBeVisible();
  await captureScreen('all-classrooms-empty', ['phone']);
});

test('the display page', async ({ page, teacher, demo, captureScreen }) => {
  await page.setViewportSize({ width: 1920, height: 1080 });
  await openDisplay(page, demo.class4B);
  await teacher.sendOperations(buildKindnessAward(demo.class4B, ['Ana']));
  await expect(getPill(page, 'Ana')).toHaveClass(/awarded/);
  await captureScreen('display-page', ['projector']);

  const fullClass = await createClassroom(teacher, { nicknames: FULL_CLASS_NICKNAMES });
  await openDisplay(page, fullClass);
  await captureScreen('display-page-60', ['phone', 'desktop']);

  await page.goto('/live/unknown');
  await expect(page.getByRole('status')).toContainText('no longer works');
  await captureScreen('display-page-voided', ['landscape']);
});
