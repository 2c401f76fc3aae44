import type { StoredSession, TokenStorage } from '@/services/connectionTypes';

export function createMemoryTokenStorage(initialSession: StoredSession | null = null): TokenStorage {
  let storedSession = initialSession;
  return {
    loadSession: async () => storedSession,
    saveSession: async (session) => {
      storedSession = session;
    },
    deleteSession: async () => {
      storedSession = null;
    },
    subscribe: () => () => {},
  };
}
