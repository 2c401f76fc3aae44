import { createId } from '@/services/ids';

import { buildTeacher } from '../../test/builders';
import { TestDevice } from '../../test/testDevice';

let device: TestDevice;

beforeEach(async () => {
  device = await TestDevice.createSignedIn();
});

afterEach(() => jest.restoreAllMocks());

async function signInAsAnotherTeacher() {
  const teacher = buildTeacher({ id: createId() });
  device.server.addTeacher(teacher);
  device.server.revokeTokens();
  await device.synchronize();
  await device.signIn(teacher.id);
}

test('start-up uses stored data and makes no request', async () => {
  await device.enqueueAward();

  await device.restart();

  expect([device.status, device.shownPoints]).toEqual(['signedIn', 2]);
  expect(device.requestedRoutes).toEqual([]);
});

test('a token with no stored data, as after a reinstall, loads the data again', async () => {
  device.storage.items.clear();

  await device.restart();

  expect(device.state.data.classrooms).toHaveLength(1);
});

test('an unreadable token leads to sign-in and keeps the queue', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(device.tokenStorage, 'loadSession').mockRejectedValue(new Error('Decryption failed'));
  await device.enqueueAward();

  await device.restart();
  expect(device.status).toBe('signedOut');
  await device.signIn();

  expect(device.serverPoints).toBe(2);
});

test('signing in with no connection fails and stores nothing', async () => {
  await device.session.signOut();
  device.server.setOffline(true);

  await expect(device.signIn()).rejects.toThrow('Network Error');

  expect([device.status, await device.tokenStorage.loadSession()]).toEqual(['signedOut', null]);
});

test("another teacher's sign-in neither shows nor sends the first teacher's queue", async () => {
  await device.enqueueAward();

  await signInAsAnotherTeacher();

  expect(device.state).toMatchObject({ operationQueue: [], data: { classrooms: [] } });
  expect(device.server.operations).toEqual([]);
});

test("a queue outlasts another teacher's whole session", async () => {
  await device.enqueueAward();
  await signInAsAnotherTeacher();
  await device.session.signOut();

  await device.signIn();

  expect(device.serverPoints).toBe(2);
});

test('signing out erases the token and all data, even offline and with a write pending', async () => {
  device.server.setOffline(true);
  void device.enqueueAward();

  await device.session.signOut();

  expect([device.storage.items.size, await device.tokenStorage.loadSession()]).toEqual([0, null]);
});

test('a cycle in flight writes nothing after sign-out', async () => {
  await device.enqueueAward();
  const cycle = device.synchronize();

  await Promise.all([device.session.signOut(), cycle]);

  expect(device.storage.items.size).toBe(0);
});

test('signing out ends the session on the server', async () => {
  await device.session.signOut();

  expect(device.requestedRoutes).toEqual(['POST /auth/logout']);
});

test('another tab erases what it stored before it learned of the sign-out', async () => {
  const otherTab = device.createSession();
  await otherTab.restoreSession();
  await otherTab.signOut();
  await device.enqueueAward();

  await device.session.restoreSession();

  expect([device.status, device.storage.items.size]).toEqual(['signedOut', 0]);
});
