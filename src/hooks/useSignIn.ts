import { createSession, type LoginRequest } from '@/api/account';

import { useApiClient } from './useApiClient';
import { useSession } from './useSession';

/** Returns a function that signs in with an email and a password, and rejects like any request. */
export function useSignIn(): (request: LoginRequest) => Promise<void> {
  const apiClient = useApiClient();
  const { signIn } = useSession();
  return async (request) => signIn(await createSession(apiClient, request));
}
