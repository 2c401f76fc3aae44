import { getField, pressButton, submitSignIn } from '../support/account';
import { test } from '../support/captureScreen';
import { createClassroom, expect, openSignedIn, shareClassroom } from '../support/fixtures';

test('the owner’s screens', async ({ page, context, teacher, createTeacher, server, captureScreen }) => {
  await openSignedIn(page, teacher, '/settings/co-teachers');
  await expect(page.getByRole('button', { name: 'Create a class' })).toBeVisible();
  await captureScreen('coteachers-empty', ['phone', 'small']);

  const classroom = await createClassroom(teacher);
  await createClassroom(teacher, { name: 'Forest Club' });
  await shareClassroom(classroom.id, teacher, await createTeacher({ displayName: 'Mr Okafor' }));
  await teacher.apiClient.post('/invitations', { classId: classroom.id, email: 'p.shah@school.example' });
  await expect(page.getByText('With Mr Okafor').last()).toBeVisible();
  await captureScreen('coteachers-classes', ['phone', 'small', 'desktop']);

  await pressButton(page, /^4B, With/);
  await expect(page.getByText('p.shah@school.example')).toBeVisible();
  await captureScreen('coteachers');

  await server.query(`UPDATE invitations SET expires_at = now() - interval '1 day' WHERE class_id = $1`, [
    classroom.id,
  ]);
  await context.route('**/invitations', async (route) => {
    if (route.request().method() !== 'POST') return route.continue();
    const response = await route.fetch();
    return route.fulfill({ json: { ...(await response.json()), mailSent: false } });
  });
  await getField(page, 'Colleague’s email').fill('alexandria.featherstonehaugh@st-bartholomews.school.example');
  await pressButton(page, 'Send invitation');
  await expect(page.getByText(/^Expired on/)).toBeVisible();
  await captureScreen('coteachers-mail-failed', ['phone', 'small']);

  await pressButton(page, 'Remove Mr Okafor');
  await captureScreen('coteachers-remove', ['phone']);
});

test('the invited teacher’s screens', async ({ page, teacher, createTeacher, captureScreen }) => {
  const owner = await createTeacher({ displayName: 'Mr Okafor' });
  const classroom = await createClassroom(owner);
  await page.goto('/invite/K7M2QX9A');
  await expect(page.getByRole('heading', { name: 'You’re invited' })).toBeVisible();
  await captureScreen('invitation-signed-out');

  await pressButton(page, 'Sign in');
  await submitSignIn(page, teacher);
  await pressButton(page, 'Join class');
  await expect(page.getByText('We can’t find that invitation')).toBeVisible();
  await captureScreen('invitation', ['phone', 'dark', 'small', 'desktop']);

  await pressButton(page, 'Back');
  await shareClassroom(classroom.id, owner, teacher);
  await expect(page.getByRole('button', { name: 'Enter code' })).toBeVisible();
  await captureScreen('invitation-notice', ['phone']);

  await page.goto(`/settings/co-teachers?classId=${classroom.id}`);
  await expect(page.getByRole('button', { name: 'Leave class' })).toBeVisible();
  await captureScreen('coteachers-as-coteacher', ['phone']);
});
