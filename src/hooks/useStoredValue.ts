import { useCallback, useMemo } from 'react';

import { useSessionContext } from '@/context/SessionContext';

import { useTeacherState } from './useTeacherState';

/**
 * Like `useState` for a JSON value that is stored per teacher on this device, shared by every
 * component that uses `key`, and erased at sign-out. To change a value's shape, use a new `key`.
 */
export function useStoredValue<Value>(key: string, defaultValue: Value): [Value, (value: Value) => void] {
  const store = useSessionContext().connection?.store;
  const json = useTeacherState((state) => state.storedValues[key]);
  const storedValue = useMemo<Value | undefined>(() => json && JSON.parse(json), [json]);
  const setValue = useCallback((value: Value) => void store?.setStoredValue(key, value), [key, store]);
  return [storedValue === undefined ? defaultValue : storedValue, setValue];
}
