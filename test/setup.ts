import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager } from '@tanstack/react-query';
import { cleanupAsync, configure } from '@testing-library/react-native/pure';
import fc from 'fast-check';
import { ScrollView } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes: Uint8Array) => jest.requireActual('node:crypto').randomFillSync(bytes),
}));
jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })),
}));
// The real `createURL` reads the scheme from the native app's manifest.
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path: string) => `tallywood://${path.replace(/^\//, '')}`,
}));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

setUpTests();
// Reanimated subscribes to a scroll view by its native tag, which the preset's mock lacks.
jest.mocked(ScrollView.prototype.getScrollableNode).mockReturnValue(1);

// By default a query notifies from a timer, which fires after the `act` scope that caused it.
notifyManager.setScheduler((callback) => void Promise.resolve().then(callback));

// Property tests try the same inputs on every run. Another seed explores others.
fc.configureGlobal({ seed: Number(process.env.PROPERTY_SEED ?? 1) });

// The first test of a file also loads the app's modules.
jest.setTimeout(120_000);
configure({ asyncUtilTimeout: 10_000 });

beforeEach(() => AsyncStorage.clear());
// Testing Library's own cleanup first yields to the event loop, where a library's timer can render outside `act`.
afterEach(() => cleanupAsync());
