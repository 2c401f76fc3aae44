import { test } from '../support/captureScreen';
import { createClassroom, expect, openSignedIn } from '../support/fixtures';

const LONG_NAME = 'Year 4 Wednesday Afternoon Forest School';

test('a new teacher sets up a class', async ({ page, teacher, captureScreen }) => {
  await openSignedIn(page, teacher);
  await expect(page.getByRole('heading', { name: 'Create your first class' })).toBeVisible();
  await captureScreen('classes-empty');

  await page.getByRole('button', { name: 'Create a class' }).click();
  await page.getByRole('button', { name: 'Create class' }).click();
  await expect(page.getByText('Give the class a name')).toBeVisible();
  await captureScreen('new-class-error', ['phone']);

  await page.getByLabel('Class name').fill('4B');
  await captureScreen('new-class');
});

test('adding students', async ({ page, teacher, captureScreen }) => {
  const classroom = await createClassroom(teacher, { nicknames: [] });
  await openSignedIn(page, teacher, `/classes/${classroom.id}/add-students`);
  const classList = page.getByLabel('Class list');
  await expect(classList).toBeVisible();
  await captureScreen('add-students-empty', ['phone']);

  await classList.fill('Ana Ribeiro\nBen Clarke\nSam Patel\nSam Wright\nMary Jane Nair');
  await captureScreen('add-students', ['phone', 'dark', 'small', 'landscape', 'tablet', 'desktop']);

  await page.getByRole('button', { name: 'Rename Sam, There’s another Sam' }).click();
  await captureScreen('add-students-rename', ['phone']);
  await page.getByRole('button', { name: 'Done' }).click();

  await classList.fill('Class 4B\t\nAdeyemi\tFolake\nHale\tWren\nAziz\tTariq');
  await captureScreen('add-students-columns', ['phone']);

  await classList.fill('Adeyemi Folake\nHale Wren\nAziz Tariq\nKoski Aino');
  await captureScreen('add-students-name-order', ['phone', 'dark', 'small']);

  await classList.fill('Ana Ben Cleo Dev Elsie Finn');
  await captureScreen('add-students-spaces', ['phone']);

  await classList.fill('Class 4B\nMrs Lane\nRuiz A\nOkafor B');
  await captureScreen('add-students-warnings', ['phone']);

  await classList.fill('SIS ID,Username\n13001,aruiz\n13002,bokafor');
  await captureScreen('add-students-no-names', ['phone']);
});

test('empty lists', async ({ page, teacher, captureScreen }) => {
  const classroom = await createClassroom(teacher, { name: LONG_NAME, nicknames: [] });
  const emptyStates = { students: 'No students yet', groups: 'No table groups yet', rewards: 'No rewards yet' };

  for (const [path, heading] of Object.entries(emptyStates)) {
    await openSignedIn(page, teacher, `/classes/${classroom.id}/${path}`);
    await expect(page.getByRole('heading', { name: heading })).toBeVisible();
    await captureScreen(`${path}-empty`, ['phone']);
  }

  await page.getByRole('button', { name: 'Choose from ideas' }).click();
  await page.getByRole('checkbox', { name: /^Line leader/ }).click();
  await captureScreen('reward-ideas', ['phone', 'dark']);
});

test('classes and their settings', async ({ page, teacher, demo, captureScreen }) => {
  await createClassroom(teacher, { name: LONG_NAME });
  await openSignedIn(page, teacher);
  await expect(page.getByRole('button', { name: /^4B, 26 students/ })).toBeVisible();
  await captureScreen('classes');

  await page.goto(`/classes/${demo.class4B.id}/settings`);
  await expect(page.getByRole('heading', { name: 'Class settings' })).toBeVisible();
  await captureScreen('class-settings', ['phone', 'dark', 'desktop']);

  await page.getByRole('button', { name: /^Class picnic/ }).click();
  await captureScreen('goal-form', ['phone', 'dark', 'small']);
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: /^Delete class/ }).click();
  await captureScreen('delete-class', ['phone']);
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await page.getByRole('button', { name: 'Restore a deleted class' }).click();
  await expect(page.getByRole('button', { name: 'Restore 4B' })).toBeVisible();
  await captureScreen('deleted-classes', ['phone']);
});

test('students and groups', async ({ page, teacher, demo, captureScreen }) => {
  await openSignedIn(page, teacher, `/classes/${demo.class4B.id}/students`);
  await expect(page.getByRole('heading', { name: '26 students' })).toBeVisible();
  await captureScreen('students', ['phone', 'dark', 'desktop']);

  await page.getByRole('button', { name: /^Ana,/ }).click();
  await expect(page.getByLabel('Nickname')).toHaveValue('Ana');
  await captureScreen('student-editor');

  await page.goto(`/classes/${demo.class4B.id}/groups`);
  await expect(page.getByRole('heading', { name: 'Table groups' })).toBeVisible();
  await captureScreen('groups', ['phone', 'dark', 'small', 'desktop']);

  await page.getByRole('button', { name: /^Oak,/ }).click();
  await captureScreen('group-form', ['phone', 'dark', 'small']);
});

test('behaviours', async ({ page, teacher, demo, captureScreen }) => {
  await openSignedIn(page, teacher, `/classes/${demo.class4B.id}/behaviours`);
  await expect(page.getByRole('button', { name: /^Edit Kindness/ })).toBeVisible();
  await captureScreen('behaviours');

  await page.getByRole('button', { name: 'Move with arrows' }).click();
  await captureScreen('behaviours-arrows', ['small']);

  await page.getByRole('button', { name: /^Edit Kindness/ }).click();
  await captureScreen('behaviour-form', ['phone', 'dark', 'small', 'desktop']);
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: 'Add a ready-made set' }).click();
  await captureScreen('behaviour-sets', ['phone', 'dark']);
});

test('rewards', async ({ page, teacher, demo, captureScreen }) => {
  const { id: classId, students } = demo.class4B;
  await openSignedIn(page, teacher, `/classes/${classId}/rewards`);
  await expect(page.getByRole('button', { name: /^Redeem Sticker/ })).toBeVisible();
  await captureScreen('rewards');

  await page.getByRole('button', { name: 'Edit', exact: true }).click();
  await page.getByRole('button', { name: /^Edit Slipper day/ }).click();
  await page.getByLabel('Cost').fill('1000');
  await page.getByRole('button', { name: 'Save' }).click();
  await captureScreen('reward-form', ['phone', 'small']);
  await page.getByLabel('Cost').fill('999');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  await page.getByRole('button', { name: /^Redeem Slipper day/ }).click();
  await page.getByRole('checkbox', { name: /^Ben,/ }).click();
  await captureScreen('redeem-refused', ['phone', 'dark', 'small', 'desktop']);

  const topStudent = students.toSorted((first, second) => second.earnedPoints - first.earnedPoints)[0]!;
  await page.goto(`/classes/${classId}/rewards?studentId=${topStudent.id}`);
  await page.getByRole('button', { name: /^Redeem Sticker/ }).click();
  await captureScreen('redeem-for-student', ['phone']);
  await page.getByRole('button', { name: `Redeem for ${topStudent.nickname}` }).click();
  await captureScreen('rewards-for-student', ['phone', 'small']);
});

test('a full class, offline and in landscape', async ({ page, context, teacher, captureScreen }) => {
  const nicknames = Array.from({ length: 60 }, (_value, index) => `Alexandria-Joseph ${index + 10}`);
  const rewards = [{ name: LONG_NAME, cost: 999, icon: 'star' }];
  const { id } = await createClassroom(teacher, { name: LONG_NAME, nicknames, groupNames: ['Oak'], rewards });
  await openSignedIn(page, teacher, `/classes/${id}/students`);
  await expect(page.getByRole('heading', { name: '60 students' })).toBeVisible();
  await context.setOffline(true);
  await expect(page.getByText('Offline – will sync').last()).toBeVisible();
  await captureScreen('students-full-offline', ['small', 'landscape']);

  await page.getByRole('button', { name: 'Add students' }).click();
  await captureScreen('students-limit', ['small', 'landscape']);
  await page.getByRole('button', { name: 'OK' }).click();

  await page.getByRole('button', { name: 'Groups' }).click();
  await captureScreen('groups-full-offline', ['small', 'landscape']);
  await page.getByRole('button', { name: /^Oak,/ }).click();
  await captureScreen('group-form-full', ['small', 'landscape']);

  await context.setOffline(false);
  await page.goto(`/classes/${id}/rewards`);
  await page.getByRole('button', { name: /^Redeem Year 4/ }).click();
  await page.getByRole('checkbox').first().click();
  await captureScreen('redeem-full', ['small', 'landscape']);
});
