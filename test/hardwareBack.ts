import { act } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

const listeners = new Set<BackListener>();

// The ios preset's `BackHandler` ignores listeners, and the android preset's has no way to emit.
BackHandler.addEventListener = (_eventType, listener) => {
  listeners.add(listener);
  return { remove: () => void listeners.delete(listener) };
};

/** Calls the listeners as Android does: newest first, until one returns true. */
export function pressHardwareBack() {
  const event = { type: 'hardwareBackPress', timeStamp: Date.now() } as const;
  return act(async () => void [...listeners].reverse().some((listener) => listener(event)));
}
