import { readFile } from 'node:fs/promises';

import { createClassroom, expect, openSignedIn, test } from './support/fixtures';
import { buildPastAward } from './support/pastAwards';
import { interceptPrinting, renderPdf } from './support/printing';

const MONDAY = '2026-06-08T09:00:00Z';
const TUESDAY = '2026-06-09T09:00:00Z';
const TUESDAY_AFTERNOON = '2026-06-09T14:05:00Z';

test.beforeEach(({ page }) => page.clock.setSystemTime(TUESDAY_AFTERNOON));

test('acceptance check 7: this week has a bar for Monday and for Tuesday, and a report prints as a PDF', async ({
  page,
  teacher,
}) => {
  const classroom = await createClassroom(teacher);
  await teacher.sendOperations(
    buildPastAward(classroom, { awardedAt: MONDAY, studentIndexes: [0, 1] }),
    buildPastAward(classroom, { awardedAt: TUESDAY }),
  );
  const takePrintedDocument = await interceptPrinting(page);
  await openSignedIn(page, teacher, `/classes/${classroom.id}/stats`);

  await expect(page.getByRole('img', { name: 'Monday 8 June: 4 points' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Tuesday 9 June: 2 points' })).toBeVisible();
  await expect(page.getByRole('img', { name: /June: \d+ points?/ })).toHaveCount(2);

  await page.getByRole('radio', { name: 'By student' }).click();
  await page.getByRole('button', { name: 'Ana, 4 points' }).click();
  await page.getByRole('button', { name: 'Print', exact: true }).click();
  const pdf = await renderPdf(page, await takePrintedDocument(), 'report');

  expect(pdf.pageCount).toBe(1);
  expect(pdf.pageTexts[0]).toContain('Well done, Ana!');
});

test('in Auckland, an award on Sunday evening in UTC counts on Monday', async ({ page, createTeacher }) => {
  const teacher = await createTeacher({ timeZone: 'Pacific/Auckland' });
  const classroom = await createClassroom(teacher);
  await teacher.sendOperations(buildPastAward(classroom, { awardedAt: '2026-06-07T20:30:00Z' }));

  await openSignedIn(page, teacher, `/classes/${classroom.id}/stats`);

  await expect(page.getByRole('img', { name: 'Monday 8 June: 2 points' })).toBeVisible();
});

test('the old zone name Asia/Calcutta works', async ({ page, createTeacher }) => {
  const teacher = await createTeacher({ timeZone: 'Asia/Calcutta' });
  const classroom = await createClassroom(teacher);
  await teacher.sendOperations(buildPastAward(classroom, { awardedAt: '2026-06-08T18:45:00Z' }));

  await openSignedIn(page, teacher, `/classes/${classroom.id}/stats`);

  await expect(page.getByRole('img', { name: 'Tuesday 9 June: 2 points' })).toBeVisible();
});

test('without the server, a reload shows the last figures with their time', async ({ page, teacher }) => {
  const classroom = await createClassroom(teacher);
  await teacher.sendOperations(buildPastAward(classroom, { awardedAt: MONDAY }));
  await openSignedIn(page, teacher, `/classes/${classroom.id}/stats`);
  await expect(page.getByRole('img', { name: 'Monday 8 June: 2 points' })).toBeVisible();

  await page.route(/\/(sync|classrooms)\b/, (route) => route.abort());
  await page.reload();

  await expect(page.getByText(/Last updated: Today at 15:0\d/)).toBeVisible();
  await expect(page.getByRole('img', { name: 'Monday 8 June: 2 points' })).toBeVisible();
});

test('the period survives a reload', async ({ page, teacher }) => {
  const classroom = await createClassroom(teacher);
  await openSignedIn(page, teacher, `/classes/${classroom.id}/stats`);
  await page.getByRole('radio', { name: 'All time' }).click();
  await page.waitForURL(/range=all-time/);

  await page.reload();

  await expect(page.getByRole('radio', { name: 'All time' })).toBeChecked();
});

test('the email of a report carries its figures as text', async ({ page, teacher }) => {
  const classroom = await createClassroom(teacher, { nicknames: ['Ana & Co'] });
  await teacher.sendOperations(buildPastAward(classroom, { awardedAt: MONDAY }));
  await page.addInitScript('HTMLAnchorElement.prototype.click = function () { window.openedLink = this.href; }');
  await openSignedIn(page, teacher, `/classes/${classroom.id}/reports/${classroom.students[0].id}`);

  await page.getByRole('button', { name: 'Email' }).click();

  const link = String(await page.waitForFunction('window.openedLink'));
  expect(link).toMatch(/^mailto:\?subject=Ana%20%26%20Co/);
  expect(new URL(link).searchParams.get('body')).toContain('Ana & Co earned 2 points');
});

test('the export downloads a CSV file that Excel reads as UTF-8 text', async ({ page, teacher }) => {
  const classroom = await createClassroom(teacher, { nicknames: ['=Max', 'Zoë'] });
  await teacher.sendOperations(buildPastAward(classroom, { awardedAt: MONDAY, studentIndexes: [0, 1] }));
  await openSignedIn(page, teacher, `/classes/${classroom.id}/stats`);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Export as a spreadsheet' }).click(),
  ]);

  expect(download.suggestedFilename()).toBe('4B points 2026-06-09.csv');
  expect((await readFile(await download.path(), 'utf8')).split('\r\n')).toEqual([
    '\uFEFFDate,Time,Student,Type,Behaviour or reward,Points,Teacher,Taken back',
    `2026-06-08,10:00:00,'=Max,Award,Kindness,2,${teacher.displayName},No`,
    `2026-06-08,10:00:00,Zoë,Award,Kindness,2,${teacher.displayName},No`,
    '',
  ]);
});
