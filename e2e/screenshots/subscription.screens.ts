import { putEntitlement } from '../../dev/putEntitlement';
import { endTrial, pressButton } from '../support/account';
import { test } from '../support/captureScreen';
import { expect, openSignedIn } from '../support/fixtures';

test('from the offer to an active plan', async ({ page, context, teacher, captureScreen }) => {
  await context.route('**/checkout?*', (route) => route.fulfill({ body: 'Checkout' }));
  await openSignedIn(page, teacher, '/plans');
  await expect(page.getByRole('heading', { name: 'Keep the good growing' })).toBeVisible();
  await captureScreen('paywall');

  await pressButton(page, /^Subscribe/);
  await page.bringToFront();
  await pressButton(page, 'Check again');
  await expect(page.getByText('No payment yet')).toBeVisible();
  await captureScreen('paywall-pending', ['phone', 'small']);

  await putEntitlement(teacher.apiClient, teacher.email, 'yearly');
  await expect(page.getByRole('heading', { name: 'Your yearly plan is active' })).toBeVisible();
  await captureScreen('paywall-active', ['phone']);
});

test('offline after the trial', async ({ page, context, teacher, server, captureScreen }) => {
  await endTrial(server, teacher.id);
  await openSignedIn(page, teacher, '/plans');
  await expect(page.getByRole('heading', { name: 'Your trial has ended' })).toBeVisible();
  await context.route('**/sync*', (route) => route.abort());
  await expect(page.getByText('Go online to subscribe')).toBeVisible();

  await captureScreen('paywall-offline', ['phone', 'small']);
});

test('a server with no checkout page', async ({ page, context, teacher, captureScreen }) => {
  const { data } = await teacher.apiClient.get('/sync');
  const json = { ...data, teacher: { ...data.teacher, checkout: null } };
  await context.route('**/sync*', (route) => route.fulfill({ json }));
  await openSignedIn(page, teacher, '/plans');
  await expect(page.getByText('can’t be bought in this build')).toBeVisible();

  await captureScreen('paywall-unavailable', ['phone']);
});
