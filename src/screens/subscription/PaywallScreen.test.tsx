import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import type { Entitlement } from '@/domain/types';

import { createFakeBilling, type FakeBillingMode } from '../../../dev/fakeBilling';
import { pressButton } from '../../../test/accountForms';
import { buildTeacher } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';

const path = '/plans';
const checkout = { url: 'https://pay.example/checkout?shop=7', monthlyPrice: '£4.99', yearlyPrice: '£39.99' };
const teacher = buildTeacher({ email: 'rivera+4b@example.com', checkout });

function renderWithFakeBilling(mode: FakeBillingMode) {
  return renderApp({
    path,
    teacher,
    services: { createBilling: (dependencies) => createFakeBilling(dependencies, () => mode) },
    configureServer: (server) =>
      server.addRoute<{ entitlement: Entitlement }>('PUT /billing/entitlement', ({ body }) =>
        server.updateTeacher(teacher.id, { entitlement: body.entitlement }),
      ),
  });
}

test('a purchase opens the checkout page with the plan and the email', async () => {
  const { user } = await renderApp({ path, teacher });
  await user.press(await screen.findByRole('radio', { name: /^Monthly/ }));

  await pressButton(user, 'Subscribe for £4.99 a month');

  expect(Linking.openURL).toHaveBeenLastCalledWith(`${checkout.url}&plan=monthly&email=rivera%2B4b%40example.com`);
});

test('a purchase stays pending until the server has the plan', async () => {
  const { user, server, changeServer } = await renderApp({ path, teacher });
  await pressButton(user, /^Subscribe/);
  await pressButton(user, 'Check again');
  await screen.findByText('No payment yet');

  await changeServer(() => server.updateTeacher(teacher.id, { entitlement: 'yearly' }));

  expect(await screen.findByText('Your yearly plan is active')).toBeOnTheScreen();
});

test('a completed purchase shows the active plan', async () => {
  const { user } = await renderWithFakeBilling('succeed');

  await pressButton(user, /^Subscribe/);

  expect(await screen.findByText('Your yearly plan is active')).toBeOnTheScreen();
});

test('a failed purchase says so', async () => {
  const { user } = await renderWithFakeBilling('fail');

  await pressButton(user, /^Subscribe/);

  expect(await screen.findByText(/didn’t go through/)).toBeOnTheScreen();
});

test('without a checkout page nothing is offered', async () => {
  await renderApp({ path });

  expect(await screen.findByText('Subscriptions can’t be bought in this build')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Subscribe/ })).toBeNull();
});

test('a restore says when there is nothing to restore', async () => {
  const { user } = await renderApp({ path, teacher });

  await pressButton(user, 'Restore purchase');

  expect(await screen.findByText('No subscription found for this account')).toBeOnTheScreen();
});

test('unreachable billing leaves the last known plan', async () => {
  const { user, server } = await renderApp({ path: '/settings', teacher: buildTeacher({ entitlement: 'monthly' }) });
  server.setOffline(true);

  await pressButton(user, 'Restore purchase');

  await screen.findByText(/Couldn’t check your purchases/);
  expect(screen.getByRole('button', { name: 'Plan, Monthly' })).toBeOnTheScreen();
});
