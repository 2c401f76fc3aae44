import type { Page } from '@playwright/test';
import { range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';

import { buildKindnessAward, getButton, getTile, pickBehaviour } from '../support/board';
import { test } from '../support/captureScreen';
import { createClassroom, expect, openSignedIn } from '../support/fixtures';
import { LONG_CLASS_NAME } from '../support/longNames';

const LONG_NICKNAMES = [
  'Alexandria-Josephine',
  'Wolfeschlegelsteinha',
  'Mohammed',
  'Christopher',
  'Jo "JJ"',
  '小明',
  'ليلى',
];

/** Holds the confetti in mid-flight: its timer with the page's clock, and its keyframes with the animation API. */
async function awardWithPausedEffect(page: Page, award: () => Promise<void>) {
  await page.clock.pauseAt(Date.now() + 5000);
  await award();
  await page.getByTestId('confetti').first().waitFor({ state: 'attached' });
  await page.evaluate(() =>
    document.getAnimations().forEach((animation) => {
      animation.pause();
      animation.currentTime = Number(animation.effect?.getComputedTiming().endTime) / 2;
    }),
  );
}

test('the board and its modes', async ({ page, context, teacher, demo, captureScreen }) => {
  await openSignedIn(page, teacher, `/classes/${demo.class4B.id}`);
  await expect(getTile(page, 'Ana')).toBeVisible();
  await captureScreen('board', ['phone', 'dark', 'small', 'tablet', 'desktop', 'landscape', 'projector']);

  await page.getByRole('radio', { name: 'Oak' }).click();
  await captureScreen('board-group', ['phone', 'dark', 'small', 'desktop']);
  await page.getByRole('radio', { name: 'All' }).click();

  await getButton(page, 'Select').click();
  for (const nickname of ['Amara', 'Ben', 'Dev', 'Isla']) await getTile(page, nickname).click();
  await captureScreen('board-select', ['phone', 'small', 'desktop']);
  await getButton(page, 'Cancel').click();

  await getButton(page, 'Quick award').click();
  await pickBehaviour(page, 'Listening');
  for (const nickname of ['Aisha', 'Chloe', 'Dev', 'Isla']) await getTile(page, nickname).click();
  await captureScreen('board-quick-award', ['phone', 'dark', 'small', 'desktop']);
  await getButton(page, 'Done').click();

  await context.setOffline(true);
  await getButton(page, 'Attendance').click();
  await getTile(page, 'Noah').click();
  await expect(page.getByText('Offline – will sync').filter({ visible: true })).toBeVisible();
  await captureScreen('board-attendance', ['phone', 'small', 'desktop']);
  await getButton(page, 'Done').click();

  await getTile(page, 'Noah').click();
  await captureScreen('board-absent-student', ['phone']);
});

test('the sheets over the board', async ({ page, teacher, demo, captureScreen }) => {
  await openSignedIn(page, teacher, `/classes/${demo.class4B.id}`);
  await getTile(page, 'Ana').click();
  await captureScreen('behaviour-sheet', ['phone', 'dark', 'small', 'desktop']);
  await page.keyboard.press('Escape');

  await getButton(page, 'Whole class').click();
  await captureScreen('behaviour-sheet-whole-class', ['phone']);
  await pickBehaviour(page, 'Listening');
  await getTile(page, 'Ben').click();
  await pickBehaviour(page, 'Teamwork');
  await getButton(page, 'Undo').click();

  await getButton(page, 'Class menu').click();
  await expect(page.getByText('this week')).toBeVisible();
  await captureScreen('class-menu', ['phone', 'small', 'desktop']);
  await getButton(page, 'Close').click();
  await expect(page.getByText('this week')).toBeHidden();

  await getButton(page, 'History').click();
  await getButton(page, /^Whole class \+1 Listening/)
    .first()
    .click();
  await captureScreen('history', ['phone', 'dark', 'small', 'desktop']);
  await getButton(page, /Wrong student\?$/)
    .first()
    .click();
  await captureScreen('history-wrong-student', ['phone', 'desktop']);
});

test('the moment of an award', { tag: '@pausedClock' }, async ({ page, teacher, demo, captureScreen }) => {
  await page.clock.install();
  await openSignedIn(page, teacher, `/classes/${demo.class4B.id}`);
  await getTile(page, 'Ana').click();
  await getButton(page, /^Kindness/).hover();

  await awardWithPausedEffect(page, () => pickBehaviour(page, 'Kindness'));

  await captureScreen('award-moment', ['phone', 'dark']);
});

test('a class without students', async ({ page, teacher, captureScreen }) => {
  const classroom = await createClassroom(teacher, { nicknames: [] });
  await openSignedIn(page, teacher, `/classes/${classroom.id}`);
  await expect(getButton(page, 'Add students')).toBeVisible();
  await captureScreen('board-empty');

  await getButton(page, 'History').click();
  await captureScreen('history-empty', ['phone']);
});

test('60 students, the longest names and four-digit totals', async ({ page, teacher, server, captureScreen }) => {
  const nicknames = [...LONG_NICKNAMES, ...range(53).map((index) => `Zed ${index + 1}`)];
  const classroom = await createClassroom(teacher, { name: LONG_CLASS_NAME, nicknames });
  await server.query('UPDATE students SET earned_points = 1284 WHERE id = ANY($1)', [
    classroom.students.slice(0, LONG_NICKNAMES.length).map(({ id }) => id),
  ]);
  await openSignedIn(page, teacher, `/classes/${classroom.id}`);
  await expect(getTile(page, 'Mohammed')).toBeVisible();
  await captureScreen('board-long-names', ['phone', 'small', 'desktop']);

  await getTile(page, 'Alexandria-Josephine').click();
  await captureScreen('behaviour-sheet-long-name', ['phone', 'small']);
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.keyboard.press('?');
  await captureScreen('board-shortcuts', ['desktop']);
});

test('one student, whose award is spent', async ({ page, teacher, captureScreen }) => {
  const classroom = await createClassroom(teacher, { nicknames: ['Ana'] });
  const classId = classroom.id;
  const rewardId = randomUUID();
  const studentId = classroom.students[0].id;
  const now = new Date().toISOString();
  await teacher.sendOperations(
    buildKindnessAward(classroom, ['Ana']),
    { type: 'create_reward', classId, rewardId, name: 'Choose the story', cost: 2, icon: 'book-outline' },
    { type: 'redeem_reward', classId, redemptionId: randomUUID(), studentId, rewardId, cost: 2, createdAt: now },
  );
  await openSignedIn(page, teacher, `/classes/${classId}?filter=not-yet-today`);
  await expect(page.getByText('Everyone’s been noticed')).toBeVisible();
  await captureScreen('board-everyone-awarded', ['phone']);

  await page.getByRole('radio', { name: 'All' }).click();
  await getButton(page, 'History').click();
  await getButton(page, 'Take back +2 Kindness from Ana').click();
  await captureScreen('history-already-spent', ['phone', 'small']);
});

test('the award that reaches the goal', { tag: '@pausedClock' }, async ({ page, teacher, captureScreen }) => {
  const classroom = await createClassroom(teacher, { nicknames: ['Ana', 'Ben', 'Chloe', 'Dev', 'Elsie', 'Finn'] });
  const goal = { name: 'Class picnic', targetPoints: 100, startedAt: new Date().toISOString() };
  const earlierAwards = range(49).map(() => buildKindnessAward(classroom, ['Ben']));
  await teacher.sendOperations({ type: 'set_goal', classId: classroom.id, goal }, ...earlierAwards);
  await page.clock.install();
  await openSignedIn(page, teacher, `/classes/${classroom.id}`);
  await getTile(page, 'Ana').click();
  await getButton(page, /^Kindness/).hover();
  await awardWithPausedEffect(page, () => pickBehaviour(page, 'Kindness'));
  await captureScreen('board-goal-reached', ['phone', 'dark']);
});
