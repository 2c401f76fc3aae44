import { noop } from 'es-toolkit';

/** A browser's Back follows the history, and React Native Web's `BackHandler` only logs an error. */
export const useHardwareBack: (isEnabled: boolean, onBack: () => void) => void = noop;
