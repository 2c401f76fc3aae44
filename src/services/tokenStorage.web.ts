import type { TokenStorage } from './connectionTypes';

const SESSION_KEY = 'tallywood.session';

export const tokenStorage: TokenStorage = {
  loadSession: async () => JSON.parse(localStorage.getItem(SESSION_KEY) ?? 'null'),
  saveSession: async (session) => localStorage.setItem(SESSION_KEY, JSON.stringify(session)),
  deleteSession: async () => localStorage.removeItem(SESSION_KEY),
  subscribe(listener) {
    const handleStorageEvent = (event: StorageEvent): void => {
      // `key` is null after `localStorage.clear()`.
      if (event.key === SESSION_KEY || event.key === null) {
        listener();
      }
    };
    window.addEventListener('storage', handleStorageEvent);
    return () => window.removeEventListener('storage', handleStorageEvent);
  },
};
