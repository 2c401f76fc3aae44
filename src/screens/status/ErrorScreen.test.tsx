import { screen, waitFor } from '@testing-library/react-native';

import { buildTeacher } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';

/** Queues an award offline, then opens the paywall, whose Billing throws while it renders. */
async function failWithQueuedAward() {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const createBilling = () => {
    throw new Error('createBilling failed');
  };
  const teacher = buildTeacher({ entitlement: 'trial' });
  const app = await renderApp({ path: '/classes/:classId', teacher, services: { createBilling } });
  await app.changeServer(() => app.server.setOffline(true));
  for (const name of [/^Ana,/, /^Kindness,/, 'Back', /See plans/]) {
    await app.user.press(await screen.findByRole('button', { name }));
  }
  await screen.findByRole('heading', { name: 'Something went wrong' });
  return app;
}

afterEach(() => jest.mocked(console.error).mockRestore());

test('"Try again" returns from an unexpected error with the queued award still shown', async () => {
  const { user } = await failWithQueuedAward();

  await user.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByRole('button', { name: 'Ana, 2 points' })).toBeOnTheScreen();
});

test('the queue is still sent while the error screen shows', async () => {
  const { server, changeServer, classroom } = await failWithQueuedAward();

  await changeServer(() => server.setOffline(false));

  await waitFor(() => expect(server.getClassroom(classroom.id).students[0].earnedPoints).toBe(2), { timeout: 20_000 });
});
