import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

import { ApiError } from '../../dev/inMemoryServer/http';
import { buildAwardOperation, TEACHER_ID } from '../../test/builders';
import { TestDevice } from '../../test/testDevice';
import { POLL_INTERVAL_MS, startSyncTriggers } from './syncTriggers';

const MINUTE_MS = 60_000;

jest.useFakeTimers();

let device: TestDevice;
let stopTriggers: () => void;

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

function setAppState(appState) {
  AppState.currentState = appState;
  jest.mocked(AppState.addEventListener).mock.lastCall[1](appState);
}

beforeEach(async () => {
  AppState.currentState = 'active';
  device = await TestDevice.createSignedIn();
  const services = { apiUrl: 'http://localhost', createSocket: device.server.createSocket };
  stopTriggers = startSyncTriggers(device.connection, services, () => {});
  await flushPromises();
  device.server.requests.length = 0;
});

afterEach(() => stopTriggers());

test('a new operation is sent at once', async () => {
  await device.enqueueAward();
  await flushPromises();

  expect(device.serverPoints).toBe(2);
});

test("a server event fetches another device's award at once", async () => {
  device.server.executeOperations(TEACHER_ID, [buildAwardOperation(device.classroom)]);
  await flushPromises();

  expect(device.shownPoints).toBe(2);
});

test('the app polls once per interval while it is open', async () => {
  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS * 3);

  expect(device.requestedRoutes).toHaveLength(3);
});

test('polling stops in the background', async () => {
  setAppState('background');
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(device.requestedRoutes).toHaveLength(1);
});

test('a return to the foreground syncs at once', async () => {
  setAppState('active');
  await flushPromises();

  expect(device.requestedRoutes).toEqual(['GET /sync']);
});

test('a network change sends the queue without waiting for the backoff', async () => {
  device.server.setOffline(true);
  await device.enqueueAward();
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  device.server.setOffline(false);

  jest.mocked(addNetworkStateListener).mock.lastCall[0]({ isConnected: true });
  await flushPromises();

  expect([device.serverPoints, device.state.isOffline]).toEqual([2, false]);
});

test('retries slow down but never stop', async () => {
  device.server.addRoute('GET /sync', () => Promise.reject(new ApiError(500, 'internal_error')));
  await jest.advanceTimersByTimeAsync(60 * MINUTE_MS);
  device.server.requests.length = 0;

  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(device.requestedRoutes.length).toBeGreaterThanOrEqual(4);
  expect(device.requestedRoutes.length).toBeLessThanOrEqual(8);
});

test('server events resume after the socket was lost', async () => {
  device.server.setOffline(true);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  device.server.setOffline(false);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  device.server.executeOperations(TEACHER_ID, [buildAwardOperation(device.classroom)]);
  await flushPromises();

  expect(device.shownPoints).toBe(2);
});

test('stopping during a cycle leaves no timer', async () => {
  void device.enqueueAward();

  stopTriggers();
  await flushPromises();

  expect(jest.getTimerCount()).toBe(0);
});
