import { putEntitlement } from '../dev/putEntitlement';
import { endTrial, pressButton } from './support/account';
import { createClassroom, expect, openSignedIn, test } from './support/fixtures';

test('acceptance check 11: after the trial, a student opens the paywall and Stats stay viewable', async ({
  page,
  teacher,
  server,
}) => {
  const classroom = await createClassroom(teacher);
  await openSignedIn(page, teacher, `/classes/${classroom.id}`);
  await pressButton(page, 'Ana, 0 points');
  await pressButton(page, 'Kindness, 2 points');
  await expect.poll(async () => (await teacher.fetchClassroom(classroom.id)).recentBatches).toHaveLength(1);
  await endTrial(server, teacher.id);
  await page.goto('/settings');
  await expect(page.getByText('Your trial has ended')).toBeVisible();

  await page.goto(`/classes/${classroom.id}`);
  await pressButton(page, 'Ana, 2 points');
  await expect(page.getByRole('button', { name: 'Subscribe for £39.99 a year' })).toBeVisible();

  await page.goto(`/classes/${classroom.id}/stats`);
  await page.getByRole('radio', { name: 'By student' }).click();
  await expect(page.getByRole('button', { name: /Ana.*2 points/ })).toBeVisible();
});

test('a plan starts when the payment system confirms the checkout', async ({ page, context, teacher }) => {
  await context.route('**/checkout?*', (route) => route.fulfill({ body: 'Checkout' }));
  await openSignedIn(page, teacher, '/plans');
  await page.getByRole('radio', { name: /^Monthly/ }).click();
  const checkoutRequest = context.waitForEvent('request', (request) => request.url().includes('/checkout'));

  await pressButton(page, 'Subscribe for £4.99 a month');

  const { searchParams } = new URL((await checkoutRequest).url());
  expect(Object.fromEntries(searchParams)).toEqual({ plan: 'monthly', email: teacher.email });
  await expect(page.getByRole('heading', { name: 'Waiting for your payment' })).toBeVisible();
  await putEntitlement(teacher.apiClient, teacher.email, 'monthly');
  await expect(page.getByRole('heading', { name: 'Your monthly plan is active' })).toBeVisible();
});
