import { TEACHER_ID } from '../../test/builders';
import VERSION_1_RECORDS from '../../test/fixtures/storedFormatVersion1.json';
import { TestDevice } from '../../test/testDevice';

// Devices hold this format, so every release must open the fixture. Never edit it: add another.

const KEY_PREFIX = `tallywood:v1:${TEACHER_ID}:`;
const snapshotKey = Object.keys(VERSION_1_RECORDS).find((key) => key.includes(':snapshot:'));

let device: TestDevice;

beforeEach(async () => {
  device = new TestDevice([VERSION_1_RECORDS[snapshotKey].classroom]);
  for (const [key, record] of Object.entries(VERSION_1_RECORDS)) {
    device.storage.items.set(key, JSON.stringify(record));
  }
  const token = device.server.createToken(TEACHER_ID);
  await device.tokenStorage.saveSession({ teacherId: TEACHER_ID, token });
  device.server.setOffline(true);
});

test('version 1 opens with its snapshot, queue, notice and stored value', async () => {
  await device.restart();

  expect(device.shownPoints).toBe(4);
  expect(device.state.operationQueue).toHaveLength(2);
  expect(device.notices).toMatchObject([{ message: "Ana's Sticker wasn't saved: not enough points" }]);
  expect(device.state.storedValues).toEqual({ exampleSetting: 'false' });
});

test('a record that is not valid JSON does not stop the others from opening', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  device.storage.items.set(`${KEY_PREFIX}snapshot:truncated`, '{"classroom":');

  await device.restart();

  expect(device.shownPoints).toBe(4);
  expect(warn).toHaveBeenCalledTimes(1);
});
