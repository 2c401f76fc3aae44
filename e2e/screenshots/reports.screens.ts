import type { Page } from '@playwright/test';
import { previousFriday, set, subDays } from 'date-fns';
import { range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';

import { test } from '../support/captureScreen';
import { createClassroom, expect, openSignedIn } from '../support/fixtures';
import { buildLongNicknames, LONG_CLASS_NAME } from '../support/longNames';
import { buildPastAward } from '../support/pastAwards';

/** A whole school week has passed by then, whichever day the screens are captured on. */
const LAST_FRIDAY = set(previousFriday(new Date()), { hours: 15, minutes: 30 });

async function chooseOption(page: Page, name: string) {
  await page.getByRole('radio', { name, exact: true }).click();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
}

test.beforeEach(({ page }) => page.clock.setSystemTime(LAST_FRIDAY));

test('stats and a student report', async ({ page, teacher, demo, captureScreen }) => {
  await openSignedIn(page, teacher, `/classes/${demo.class4B.id}/stats`);
  await expect(page.getByText('Your top behaviour')).toBeVisible();
  await captureScreen('stats');

  await chooseOption(page, 'Last 4 weeks');
  await captureScreen('stats-four-weeks', ['phone', 'small']);
  await page.getByRole('button', { name: 'Show as a list' }).click();
  await captureScreen('stats-list', ['phone']);
  await chooseOption(page, 'This week');
  await chooseOption(page, 'By behaviour');
  await captureScreen('stats-by-behaviour', ['phone', 'dark']);
  await chooseOption(page, 'By student');
  await captureScreen('stats-by-student', ['phone', 'dark']);

  await page.getByRole('button', { name: /^Ana,/ }).click();
  await expect(page.getByRole('heading', { name: /^Ana shines/ })).toBeVisible();
  await captureScreen('student-report');
  await page.getByRole('radio', { name: 'US Letter' }).scrollIntoViewIfNeeded();
  await captureScreen('student-report-scrolled', ['phone']);
});

test('board print', async ({ page, teacher, demo, captureScreen }) => {
  await openSignedIn(page, teacher, `/classes/${demo.class4B.id}/print`);
  await expect(page.getByRole('img', { name: 'Preview of 4B points' })).toBeVisible();
  await captureScreen('board-print', ['phone', 'dark', 'small', 'landscape', 'tablet', 'desktop']);

  await chooseOption(page, 'Leaderboard');
  await captureScreen('board-print-leaderboard', ['phone', 'desktop']);
  await chooseOption(page, 'Group columns');
  await captureScreen('board-print-groups', ['phone', 'desktop']);
});

test('a school year with the longest names', async ({ page, teacher, captureScreen }) => {
  const classroom = await createClassroom(teacher, {
    name: LONG_CLASS_NAME,
    nicknames: buildLongNicknames(60),
    groupNames: range(7).map((index) => `Table ${index + 1}`),
  });
  const classId = classroom.id;
  await teacher.sendOperations(
    {
      type: 'update_behaviour',
      classId,
      behaviourId: classroom.behaviours[0].id,
      name: 'Welcoming somebody who was new',
    },
    ...range(180).map((index) =>
      buildPastAward(classroom, {
        awardedAt: subDays(LAST_FRIDAY, Math.floor(index ** 1.1)).toISOString(),
        studentIndexes: range(1 + ((index * 7) % 60)),
        behaviourIndex: (index % 7) % 6,
        points: 10,
      }),
    ),
  );

  await openSignedIn(page, teacher, `/classes/${classId}/stats`);
  await chooseOption(page, 'All time');
  await captureScreen('stats-all-time', ['small', 'phone', 'desktop']);
  await page.goto(`/classes/${classId}/reports/${classroom.students[0].id}?range=four-weeks`);
  await expect(page.getByRole('button', { name: 'Email' })).toBeVisible();
  await captureScreen('student-report-long-names', ['small', 'phone']);
  await page.goto(`/classes/${classId}/print`);
  await chooseOption(page, 'Group columns');
  await captureScreen('board-print-pages', ['small', 'phone']);
});

test('empty states', async ({ page, teacher, captureScreen }) => {
  const emptyClassroom = await createClassroom(teacher, { nicknames: [] });
  const classroom = await createClassroom(teacher);
  const states = [
    ['stats-no-students', `${emptyClassroom.id}/stats`, 'Nothing to count yet'],
    ['board-print-no-students', `${emptyClassroom.id}/print`, 'Nobody to print yet'],
    ['stats-no-points', `${classroom.id}/stats`, 'No points this week'],
    ['student-report-no-points', `${classroom.id}/reports/${classroom.students[0].id}`, 'No points this week'],
    ['student-report-missing', `${classroom.id}/reports/${randomUUID()}`, 'This student isn’t in the class'],
  ];

  for (const [name, path, heading] of states) {
    await openSignedIn(page, teacher, `/classes/${path}`);
    await expect(page.getByRole('heading', { name: heading })).toBeVisible();
    await captureScreen(name, ['phone']);
  }
});

test('stats that are loading, failed or offline', async ({ page, teacher, captureScreen }) => {
  const classroom = await createClassroom(teacher);
  await teacher.sendOperations(buildPastAward(classroom, { awardedAt: subDays(LAST_FRIDAY, 1).toISOString() }));
  await openSignedIn(page, teacher, `/classes/${classroom.id}/stats`);
  await expect(page.getByText('Your top behaviour')).toBeVisible();

  await page.route('**/classrooms/**', () => undefined);
  await page.getByRole('radio', { name: 'Last 4 weeks' }).click();
  await captureScreen('stats-loading', ['phone']);

  await page.route('**/classrooms/**', (route) => route.fulfill({ status: 500 }));
  await chooseOption(page, 'All time');
  await captureScreen('stats-error', ['phone']);

  await page.route(/\/sync\b/, (route) => route.abort());
  await expect(page.getByRole('heading', { name: 'These figures need a connection' })).toBeVisible();
  await captureScreen('stats-offline-empty', ['phone']);
  await chooseOption(page, 'This week');
  await captureScreen('stats-offline', ['phone']);
});
