import { useMemo } from 'react';

import { useSessionContext } from '@/context/SessionContext';
import type { SessionStatus } from '@/sync/sessionStore';

interface Session {
  status: SessionStatus;
  /** Resolves once the teacher is known, and rejects like any request if the server is down. */
  signIn: (token: string) => Promise<void>;
  /** Ends the session on the server and erases the teacher's data in every tab, queue included. */
  signOut: () => Promise<void>;
}

export function useSession(): Session {
  const { status, sessionStore } = useSessionContext();
  return useMemo(
    () => ({
      status,
      signIn: (token) => sessionStore.signIn(token),
      signOut: () => sessionStore.signOut(),
    }),
    [sessionStore, status],
  );
}
