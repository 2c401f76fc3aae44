import { range } from 'es-toolkit';

import { ApiError } from '../../dev/inMemoryServer/http';
import { buildAwardOperation, buildClassroom, buildRedeemOperation, TEACHER_ID } from '../../test/builders';
import { TestDevice } from '../../test/testDevice';

let device: TestDevice;

beforeEach(async () => {
  device = await TestDevice.createSignedIn();
});

/** Makes the server apply the operations of each `/ops` request and then answer 503. */
function loseOperationResponses() {
  device.server.addRoute('POST /ops', ({ body }) => {
    device.server.executeOperations(TEACHER_ID, body.operations);
    throw new ApiError(503, 'service_unavailable');
  });
}

describe('rule 1: an action is queued and stored', () => {
  test('the screen changes before the write finishes', () => {
    void device.enqueueAward();

    expect(device.shownPoints).toBe(2);
  });

  test('the queue keeps its order across a restart, even if the clock goes back', async () => {
    const rename = (name) => ({ type: 'update_classroom', classId: device.classroom.id, name });
    await device.enqueueOperations(rename('First'));
    await device.restart();
    jest.useFakeTimers({ now: 0 });
    await device.enqueueOperations(rename('Second'));
    jest.useRealTimers();

    await device.restart();

    expect(device.state.data.classrooms[0].name).toBe('Second');
  });
});

describe('rule 2: one cycle runs at a time', () => {
  test('the triggers during a cycle cause exactly one more', async () => {
    const laterCycles = [];
    device.server.addRoute('GET /sync', () => {
      if (laterCycles.length === 0) {
        laterCycles.push(device.synchronize(), device.synchronize(), device.synchronize());
      }
      return device.server.database.getChanges(TEACHER_ID, []);
    });

    await device.synchronize();
    await Promise.all(laterCycles);

    expect(device.requestedRoutes).toEqual(['GET /sync', 'GET /sync']);
  });
});

describe('rule 3: a cycle sends the stored queue, then syncs', () => {
  test('it sends an operation that another tab stored', async () => {
    const otherTab = device.createSession();
    await otherTab.restoreSession();
    const { store } = otherTab.state.getState().connection;
    await store.enqueueOperations([buildAwardOperation(device.classroom)]);

    await device.synchronize();

    expect([device.serverPoints, device.shownPoints]).toEqual([2, 2]);
  });

  test('a long queue is split into requests of 200 operations', async () => {
    await device.enqueueOperations(...range(401).map(() => buildAwardOperation(device.classroom)));

    await device.synchronize();

    const operationCounts = device.server.requests.map(({ body }) => body?.operations.length);
    expect(operationCounts).toEqual([200, 200, 1, undefined]);
  });

  test('large operations are split into requests under 1 MB', async () => {
    const items = range(50).map(() => '👨‍👩‍👧‍👦'.repeat(200));
    const operation = { type: 'set_tool_list', classId: device.classroom.id, kind: 'game', items };
    await device.enqueueOperations(...range(5).map(() => operation));

    await device.synchronize();

    const operationCounts = device.server.requests.map(({ body }) => body?.operations.length);
    expect(operationCounts).toEqual([3, 2, undefined]);
  });

  test('an operation made during a cycle stays on screen and waits for the next', async () => {
    device.server.addRoute('POST /ops', async ({ body }) => {
      await device.enqueueAward();
      return { results: device.server.executeOperations(TEACHER_ID, body.operations) };
    });
    await device.enqueueAward();

    await device.synchronize();

    expect([device.serverPoints, device.shownPoints]).toEqual([2, 4]);
  });

  test('a lost response ends the cycle, so the award is not counted twice', async () => {
    loseOperationResponses();
    await device.enqueueAward();

    await device.synchronize();

    expect(device.requestedRoutes).toEqual(['POST /ops']);
    expect([device.serverPoints, device.shownPoints]).toEqual([2, 2]);
  });
});

describe('rule 4: applied operations leave the queue with the snapshot that includes them', () => {
  test('no state in between shows another total', async () => {
    await device.enqueueAward();
    const shownTotals = new Set();
    device.connection.store.state.subscribe(() => shownTotals.add(device.shownPoints));

    await device.synchronize();

    expect([...shownTotals]).toEqual([2]);
  });

  test.each(['setItem', 'multiRemove'])('a kill at %s leaves the award counted once', async (method) => {
    await device.enqueueAward();
    await new Promise<void>((resolve) => {
      jest.spyOn(device.storage, method).mockImplementationOnce(() => new Promise(() => resolve()));
      void device.synchronize();
    });

    await device.restart();

    expect(device.state.operationQueue).toHaveLength(1);
    expect(device.shownPoints).toBe(2);
  });

  test('a class that the teacher can no longer open leaves storage', async () => {
    device.server.saveClassroom({ ...device.classroom, members: [] });

    await device.synchronize();

    expect(device.storage.getKeys('snapshot')).toEqual([]);
  });
});

describe('rule 5: a rejection becomes a notice', () => {
  test('the notice names the change and survives a restart', async () => {
    await device.enqueueOperations(buildRedeemOperation(device.classroom));
    await device.synchronize();

    await device.restart();

    expect(device.state.operationQueue).toEqual([]);
    expect(device.notices).toMatchObject([{ message: "Ana's Sticker wasn't saved: not enough points" }]);
  });

  test('a dismissed notice does not return', async () => {
    await device.enqueueOperations(buildRedeemOperation(device.classroom));
    await device.synchronize();

    await device.connection.store.dismissRejections(device.notices[0].id);
    await device.restart();

    expect(device.notices).toEqual([]);
  });

  test('the operations behind a rejected one still apply', async () => {
    await device.enqueueOperations(buildRedeemOperation(device.classroom));
    await device.enqueueAward();

    await device.synchronize();

    expect(device.serverPoints).toBe(2);
  });

  test('the rejections for an unavailable class form one notice', async () => {
    await device.enqueueOperations(...range(3).map(() => buildAwardOperation(device.classroom)));
    device.server.saveClassroom({ ...device.classroom, members: [] });

    await device.synchronize();

    expect(device.notices).toMatchObject([
      { message: "3 changes to 4B weren't saved: the class is no longer available" },
    ]);
  });
});

describe('rule 6: any other failure keeps the queue', () => {
  const failWith = (status, code) => () => Promise.reject(new ApiError(status, code));

  test.each([
    ['a server error', failWith(500, 'internal_error')],
    ['a refusal of the whole request', failWith(400, 'invalid_request')],
    ["a captive portal's HTML", () => '<html>Sign in to the network</html>'],
    ['JSON that is not from the API', () => ({ captive: true })],
    ['an empty response', () => undefined],
  ])('after %s', async (_description, handler) => {
    device.server.addRoute('POST /ops', handler);
    await device.enqueueAward();

    expect(await device.synchronize()).toBe(false);
    expect(device.state).toMatchObject({ isOffline: true, operationQueue: [{}] });
  });

  test('after a 401, until the same teacher signs in', async () => {
    await device.enqueueAward();
    device.server.revokeTokens();
    await device.synchronize();
    expect(device.status).toBe('expired');

    await device.signIn();

    expect(device.serverPoints).toBe(2);
  });
});

describe('rule 7: full storage costs snapshots, never operations', () => {
  test('an operation takes the space of a snapshot', async () => {
    device.storage.quota = device.storage.usage;

    await device.enqueueAward();

    expect(device.storage.getKeys('operation')).toHaveLength(1);
    expect(device.storage.getKeys('snapshot')).toEqual([]);
  });

  test('a deleted snapshot is written again once there is space', async () => {
    device = await TestDevice.createSignedIn([buildClassroom(), buildClassroom()]);
    device.storage.quota = 0;
    await device.enqueueAward();
    device.storage.quota = Infinity;

    await device.synchronize();

    expect(device.storage.getKeys('snapshot')).toHaveLength(2);
  });

  test('an operation that cannot be stored raises a warning until it has synced', async () => {
    device.storage.quota = 0;
    await device.enqueueAward();
    expect(device.state.hasUnstoredOperations).toBe(true);

    await device.synchronize();

    expect([device.serverPoints, device.state.hasUnstoredOperations]).toEqual([2, false]);
  });
});
