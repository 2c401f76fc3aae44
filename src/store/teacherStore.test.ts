import { range } from 'es-toolkit';

import * as operations from '@/domain/applyOperation';

import { buildAwardOperation, buildClassroom, TEACHER_ID } from '../../test/builders';
import { TestDevice } from '../../test/testDevice';

let device: TestDevice;

beforeEach(async () => {
  device = await TestDevice.createSignedIn([buildClassroom(), buildClassroom({ name: '5A' })]);
});

afterEach(() => jest.restoreAllMocks());

test('an award behind 1,000 queued operations applies one operation and writes one key', async () => {
  await device.enqueueOperations(...range(1000).map(() => buildAwardOperation(device.classroom)));
  const applyOperation = jest.spyOn(operations, 'applyOperation');
  const setItem = jest.spyOn(device.storage, 'setItem');
  device.server.setOffline(true);

  await device.enqueueAward();
  await device.synchronize();

  expect(applyOperation).toHaveBeenCalledTimes(1);
  expect(setItem).toHaveBeenCalledTimes(1);
});

test('an unchanged poll changes no state and writes nothing', async () => {
  await device.restart();
  const listener = jest.fn();
  device.connection.store.state.subscribe(listener);
  const setItem = jest.spyOn(device.storage, 'setItem');
  const multiRemove = jest.spyOn(device.storage, 'multiRemove');

  await device.synchronize();

  expect(listener).not.toHaveBeenCalled();
  expect(setItem).not.toHaveBeenCalled();
  expect(multiRemove).not.toHaveBeenCalled();
});

test('a fresh snapshot keeps the identity of everything that is unchanged', async () => {
  const before = device.state.data;
  device.server.executeOperations(TEACHER_ID, [buildAwardOperation(device.classroom)]);

  await device.synchronize();

  const after = device.state.data;
  expect(after.classrooms[0].students[0]).not.toBe(before.classrooms[0].students[0]);
  expect(after.classrooms[0].students[1]).toBe(before.classrooms[0].students[1]);
  expect(after.classrooms[0].behaviours).toBe(before.classrooms[0].behaviours);
  expect(after.classrooms[1]).toBe(before.classrooms[1]);
  expect(after.teacher).toBe(before.teacher);
});

test("the server's confirmation of an award changes no student on screen", async () => {
  await device.enqueueAward();
  const { students } = device.state.data.classrooms[0];

  await device.synchronize();

  expect(device.state.data.classrooms[0].students).toBe(students);
});

test('an award behind 200 others and a restart is taken back at once', async () => {
  const award = buildAwardOperation(device.classroom);
  const laterAwards = range(200).map(() => buildAwardOperation(device.classroom));
  await device.enqueueOperations(award, ...laterAwards);
  await device.synchronize();
  await device.restart();

  const { classId, batchId, studentIds, points } = award;
  void device.enqueueOperations({ type: 'revoke_awards', classId, batchId, studentIds, points });

  expect(device.shownPoints).toBe(400);
});
