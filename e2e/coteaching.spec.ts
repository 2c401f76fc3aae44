import { randomUUID } from 'node:crypto';

import { getField, getMailCode, getMailLink, pressButton, submitSignIn } from './support/account';
import { createClassroom, expect, openSignedIn, shareClassroom, test } from './support/fixtures';

test('acceptance check 8: an invited teacher sees the class, and its students in All classrooms', async ({
  page,
  teacher,
  createTeacher,
  openDevice,
  waitForMail,
}) => {
  const classroom = await createClassroom(teacher);
  const colleague = await createTeacher({ displayName: 'Mr Okafor' });
  await openSignedIn(page, teacher, `/settings/co-teachers?classId=${classroom.id}`);
  await getField(page, 'Colleague’s email').fill(colleague.email);
  await pressButton(page, 'Send invitation');

  const colleaguePage = await openDevice();
  await colleaguePage.goto(getMailLink(await waitForMail(colleague.email)));
  await pressButton(colleaguePage, 'Sign in');
  await submitSignIn(colleaguePage, colleague);
  await pressButton(colleaguePage, 'Join class');

  await expect(colleaguePage.getByRole('button', { name: 'Ana, 0 points' })).toBeVisible();
  await colleaguePage.goto('/all-classrooms');
  await expect(colleaguePage.getByRole('button', { name: /Ana.*4B/ })).toBeVisible();
  await expect(colleaguePage.getByRole('button', { name: /Ben.*4B/ })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Remove Mr Okafor' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Invitations' })).toBeHidden();
});

test('an invitation link survives sign-up', async ({ page, teacher, waitForMail }) => {
  const classroom = await createClassroom(teacher);
  const email = `${randomUUID()}@school.example`;
  await teacher.apiClient.post('/invitations', { classId: classroom.id, email });

  await page.goto(getMailLink(await waitForMail(email)));
  await pressButton(page, 'Create an account');
  await getField(page, 'Your name').fill('Mr Okafor');
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill('a long password');
  await pressButton(page, 'Create account');
  await pressButton(page, 'Join class');

  await expect(page).toHaveURL(`/classes/${classroom.id}`);
});

test('a cancelled invitation’s code says that it was cancelled', async ({
  page,
  teacher,
  createTeacher,
  openDevice,
  waitForMail,
}) => {
  const classroom = await createClassroom(teacher);
  const colleague = await createTeacher();
  await teacher.apiClient.post('/invitations', { classId: classroom.id, email: colleague.email });
  await openSignedIn(page, teacher, `/settings/co-teachers?classId=${classroom.id}`);
  await pressButton(page, `Cancel invitation to ${colleague.email}`);
  await expect(page.getByText('Invitation cancelled')).toBeVisible();

  const colleaguePage = await openDevice();
  await openSignedIn(colleaguePage, colleague, '/invite');
  await getField(colleaguePage, 'Invitation code').fill(getMailCode(await waitForMail(colleague.email)));
  await pressButton(colleaguePage, 'Join class');

  await expect(colleaguePage.getByText('This invitation was cancelled')).toBeVisible();
});

test('a removed co-teacher loses the open class', async ({ page, teacher, createTeacher, openDevice }) => {
  const classroom = await createClassroom(teacher);
  const colleague = await createTeacher({ displayName: 'Mr Okafor' });
  await shareClassroom(classroom.id, teacher, colleague);
  const colleaguePage = await openDevice();
  await openSignedIn(colleaguePage, colleague, `/classes/${classroom.id}`);
  await expect(colleaguePage.getByRole('button', { name: 'Ana, 0 points' })).toBeVisible();
  await openSignedIn(page, teacher, `/settings/co-teachers?classId=${classroom.id}`);

  await pressButton(page, 'Remove Mr Okafor');
  await pressButton(page, 'Remove');

  await expect(colleaguePage.getByRole('heading', { name: 'This class isn’t here' })).toBeVisible();
});
