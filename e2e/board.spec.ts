import { addDays } from 'date-fns';
import { formatInTimeZone, fromZonedTime } from 'date-fns-tz';

import { SOUND_IDS, DEFAULT_SOUNDS } from '../src/constants/sounds';
import { expectBalance, getButton, getTile, pickBehaviour } from './support/board';
import { createClassroom, expect, openSignedIn, test } from './support/fixtures';
import { recordPlayedSounds } from './support/playedSounds';

const FIVE_NICKNAMES = ['Ana', 'Ben', 'Chloe', 'Dev', 'Elsie'];

test('acceptance check 2: an award shows on the tile, with confetti and the chosen sound', async ({
  page,
  teacher,
}) => {
  const chosenSoundId = SOUND_IDS.find((soundId) => soundId !== DEFAULT_SOUNDS.pointsGiven);
  await teacher.sendOperations({ type: 'update_teacher', soundPrefs: { pointsGiven: chosenSoundId } });
  const classroom = await createClassroom(teacher);
  const getPlayedSoundIds = await recordPlayedSounds(page);
  await openSignedIn(page, teacher, `/classes/${classroom.id}`);
  await getTile(page, 'Ana').click();

  await Promise.all([
    page.waitForFunction(() => document.querySelector('[data-testid="confetti"]')),
    pickBehaviour(page, 'Kindness'),
  ]);

  await expectBalance(page, 'Ana', 2);
  await expectBalance(page, 'Ben', 0);
  await expect.poll(getPlayedSoundIds).toEqual([chosenSoundId]);
});

test('acceptance check 3: a whole-class award skips the absent student', async ({ page, teacher }) => {
  const classroom = await createClassroom(teacher, { nicknames: [...FIVE_NICKNAMES, 'Finn'] });
  await openSignedIn(page, teacher, `/classes/${classroom.id}`);
  await getButton(page, 'Attendance').click();
  await getTile(page, 'Finn').click();
  await getButton(page, 'Done').click();

  await getButton(page, 'Whole class').click();
  await pickBehaviour(page, 'Listening');

  for (const nickname of FIVE_NICKNAMES) await expectBalance(page, nickname, 1);
  await expect
    .poll(async () => (await teacher.fetchClassroom(classroom.id)).students.map(({ earnedPoints }) => earnedPoints))
    .toEqual([1, 1, 1, 1, 1, 0]);
});

test('acceptance check 10: an absence marked at 20:00 clears at local midnight', async ({ page, createTeacher }) => {
  // The browser is in London, where it is not midnight at the same moment.
  const timeZone = 'America/Los_Angeles';
  const getLocalTime = (date: Date, time: string) =>
    fromZonedTime(`${formatInTimeZone(date, timeZone, 'yyyy-MM-dd')}T${time}`, timeZone);
  const evening = getLocalTime(new Date(), '20:00:00');
  const teacher = await createTeacher({ timeZone });
  const classroom = await createClassroom(teacher);
  await page.clock.setFixedTime(evening);
  await openSignedIn(page, teacher, `/classes/${classroom.id}`);
  await getButton(page, 'Attendance').click();
  await getTile(page, 'Ana').click();
  await getButton(page, 'Done').click();

  await page.clock.setFixedTime(getLocalTime(evening, '23:59:59'));
  await expect.poll(async () => (await teacher.fetchClassroom(classroom.id)).absences).toHaveLength(1);
  await page.reload();
  await expect(getButton(page, 'Ana, away')).toBeVisible();

  await page.clock.setFixedTime(getLocalTime(addDays(evening, 1), '00:00:01'));
  await expect(getButton(page, 'Ana, 0 points')).toBeVisible();
});

test('Undo takes back the points that were given, not those of the edited behaviour', async ({ page, teacher }) => {
  const classroom = await createClassroom(teacher, { nicknames: FIVE_NICKNAMES });
  const classId = classroom.id;
  const behaviourId = classroom.behaviours.find(({ name }) => name === 'Kindness')!.id;
  // With the date fixed, the Undo countdown does not run out.
  await page.clock.setFixedTime(new Date());
  await openSignedIn(page, teacher, `/classes/${classId}`);
  for (const behaviourName of ['Great effort', 'Kindness']) {
    await getButton(page, 'Whole class').click();
    await pickBehaviour(page, behaviourName);
  }
  await teacher.sendOperations({ type: 'update_behaviour', classId, behaviourId, points: 5 });
  await getTile(page, 'Ana').click();
  await expect(getButton(page, 'Kindness, 5 points')).toBeVisible();
  await page.keyboard.press('Escape');

  await getButton(page, 'Undo').click();

  for (const nickname of FIVE_NICKNAMES) await expectBalance(page, nickname, 3);
  await expect
    .poll(async () => (await teacher.fetchClassroom(classId)).students.map(({ earnedPoints }) => earnedPoints))
    .toEqual([3, 3, 3, 3, 3]);
});

test('ten fast taps in Quick award give ten awards', async ({ page, teacher }) => {
  const classroom = await createClassroom(teacher);
  await openSignedIn(page, teacher, `/classes/${classroom.id}`);
  await getButton(page, 'Quick award').click();
  await pickBehaviour(page, 'Listening');

  await getTile(page, 'Ana').click({ clickCount: 10 });

  await expectBalance(page, 'Ana', 10);
  await expect.poll(async () => (await teacher.fetchClassroom(classroom.id)).recentBatches).toHaveLength(10);
});

test.describe('on a wide screen', () => {
  test.use({ viewport: { width: 1280, height: 800 } });

  test.beforeEach(async ({ page, teacher }) => {
    const classroom = await createClassroom(teacher, { nicknames: ['Ana', 'Émile A', 'Émile B'] });
    await openSignedIn(page, teacher, `/classes/${classroom.id}`);
    await expect(getTile(page, 'Ana')).toBeVisible();
  });

  test('a typed name, Enter and a digit give an award, and Ctrl+Z undoes it', async ({ page }) => {
    await page.keyboard.type('emile b');
    await page.keyboard.press('Enter');
    await page.keyboard.press('1');
    await expectBalance(page, 'Émile B', 2);

    await page.keyboard.press('Control+z');
    await expectBalance(page, 'Émile B', 0);
  });

  test('the arrow keys move between tiles', async ({ page }) => {
    await page.keyboard.press('ArrowRight');
    await page.keyboard.press('ArrowRight');

    await expect(getTile(page, 'Émile A')).toBeFocused();
  });

  test('Space selects the focused tile', async ({ page }) => {
    await getButton(page, 'Select').click();

    await getTile(page, 'Ana').press('Space');

    await expect(getTile(page, 'Ana')).toBeChecked();
  });

  test('? lists the keys', async ({ page }) => {
    await page.keyboard.press('?');

    await expect(page.getByText('Undo the last award')).toBeVisible();
  });

  test('while the board is projected, Stats does not show who has no award today', async ({ page }) => {
    await getButton(page, 'Class menu').click();
    await page.getByRole('switch', { name: 'Projecting this board' }).click();

    await page
      .getByRole('dialog')
      .getByRole('button', { name: /^Stats/ })
      .click();

    await expect(page.getByText('Print all reports')).toBeVisible();
    await expect(page.getByText(/to notice today/)).toBeHidden();
  });

  test('one switch hides the activity panel and Not yet today', async ({ page }) => {
    await expect(page.getByRole('heading', { name: 'Recent activity' })).toBeVisible();
    await getButton(page, 'Class menu').click();

    await page.getByRole('switch', { name: 'Projecting this board' }).click();
    await page.reload();

    await expect(getTile(page, 'Ana')).toBeVisible();
    await expect(page.getByRole('heading', { name: 'Recent activity' })).toBeHidden();
    await expect(page.getByText('Not yet today')).toBeHidden();
  });
});
