import { noop } from 'es-toolkit';
import * as SecureStore from 'expo-secure-store';

import type { TokenStorage } from './connectionTypes';

const SESSION_KEY = 'tallywood.session';

export const tokenStorage: TokenStorage = {
  loadSession: async () => JSON.parse((await SecureStore.getItemAsync(SESSION_KEY)) ?? 'null'),
  saveSession: (session) => SecureStore.setItemAsync(SESSION_KEY, JSON.stringify(session)),
  deleteSession: () => SecureStore.deleteItemAsync(SESSION_KEY),
  // A phone runs one instance of the app, so nothing else changes the session.
  subscribe: () => noop,
};
