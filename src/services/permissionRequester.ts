import type { PermissionResponse } from 'expo';

type PermissionQuery = () => Promise<PermissionResponse>;

/**
 * Returns a function that resolves to whether a permission is granted, and prompts at most once a launch. Android
 * would prompt again right after a refusal, and its `status` is `denied` for notifications that it never asked about.
 */
export function createPermissionRequester(
  getPermission: PermissionQuery,
  prompt: PermissionQuery,
): () => Promise<boolean> {
  let hasPrompted = false;

  return async () => {
    const { granted, canAskAgain } = await getPermission();
    if (granted || !canAskAgain || hasPrompted) return granted;
    hasPrompted = true;
    return (await prompt()).granted;
  };
}
