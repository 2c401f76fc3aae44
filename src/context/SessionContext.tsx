import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, type PropsWithChildren, type ReactElement, use, useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import type { ServerEvent } from '@/domain/types';
import { type SessionState, SessionStore } from '@/sync/sessionStore';
import { runWithSyncLock } from '@/sync/syncLock';
import { startSyncTriggers } from '@/sync/syncTriggers';

import { useServices } from './ServicesContext';

interface SessionContextValue extends SessionState {
  sessionStore: SessionStore;
  serverEventListeners: Set<(event: ServerEvent) => void>;
}

const SessionContext = createContext<SessionContextValue | null>(null);

function createQueryClient(): QueryClient {
  // An offline request fails at once instead of pausing, and screens offer their own retry.
  // Results stay until sign-out, so that an offline screen can show the last ones loaded.
  const options = { networkMode: 'always', retry: false, gcTime: Infinity } as const;
  return new QueryClient({ defaultOptions: { queries: options, mutations: options } });
}

/** Restores the session, keeps the signed-in teacher's data in sync and provides the data hooks. */
export function SessionProvider({ children }: PropsWithChildren): ReactElement {
  const services = useServices();
  const [sessionStore] = useState(
    () => new SessionStore({ ...services, storage: AsyncStorage, runWithLock: runWithSyncLock }),
  );
  const [queryClient] = useState(createQueryClient);
  const [serverEventListeners] = useState(() => new Set<(event: ServerEvent) => void>());
  const sessionState = useStore(sessionStore.state);
  const { status, connection } = sessionState;

  useEffect(() => {
    const restoreSession = (): void => void sessionStore.restoreSession();
    restoreSession();
    return services.tokenStorage.subscribe(restoreSession);
  }, [services, sessionStore]);

  // Query results and printed files belong to the teacher whose session has just ended.
  useEffect(
    () =>
      sessionStore.state.subscribe((state, { connection: previousConnection }) => {
        if (previousConnection && previousConnection.store !== state.connection?.store) {
          queryClient.clear();
          services.printer.deleteFiles();
        }
      }),
    [queryClient, services, sessionStore],
  );

  useEffect(() => {
    if (status !== 'signedIn' || !connection) {
      return undefined;
    }
    return startSyncTriggers(connection, services, (event) =>
      serverEventListeners.forEach((listener) => listener(event)),
    );
  }, [connection, serverEventListeners, services, status]);

  const value = useMemo(
    () => ({ ...sessionState, sessionStore, serverEventListeners }),
    [serverEventListeners, sessionState, sessionStore],
  );

  return (
    <SessionContext value={value}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </SessionContext>
  );
}

/** For the data hooks in `src/hooks`. Screens use those hooks instead. */
export function useSessionContext(): SessionContextValue {
  const value = use(SessionContext);
  if (!value) {
    throw new Error('useSessionContext requires a SessionProvider ancestor');
  }
  return value;
}
