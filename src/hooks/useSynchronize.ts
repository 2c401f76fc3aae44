import { useCallback } from 'react';

import { useSessionContext } from '@/context/SessionContext';

/** Returns a function that sends the queue, fetches changes, and resolves with false on failure. */
export function useSynchronize(): () => Promise<boolean> {
  const { sessionStore } = useSessionContext();
  return useCallback(
    async () => (await sessionStore.state.getState().connection?.engine.synchronize()) ?? false,
    [sessionStore],
  );
}
