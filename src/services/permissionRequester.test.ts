import { createPermissionRequester } from './permissionRequester';

const getRefusal = async () => ({ status: 'denied', granted: false, canAskAgain: true });

test('a permission that can be asked for is prompted, whatever its status', async () => {
  const requestPermission = createPermissionRequester(getRefusal, async () => ({ granted: true }));

  expect(await requestPermission()).toBe(true);
});

test('a refusal is not prompted again', async () => {
  const prompt = jest.fn(getRefusal);
  const requestPermission = createPermissionRequester(getRefusal, prompt);

  await requestPermission();
  await requestPermission();

  expect(prompt).toHaveBeenCalledTimes(1);
});
