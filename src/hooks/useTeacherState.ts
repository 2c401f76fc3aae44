import { noop } from 'es-toolkit';
import { useSyncExternalStore } from 'react';

import { useSessionContext } from '@/context/SessionContext';
import type { TeacherState } from '@/store/teacherStore';

const subscribeToNothing = (): (() => void) => noop;

/**
 * Returns the selected part of the teacher's state, or undefined while signed out. `selector` must
 * return a primitive or an object that the state already holds.
 */
export function useTeacherState<Selection>(selector: (state: TeacherState) => Selection): Selection | undefined {
  const state = useSessionContext().connection?.store.state;
  return useSyncExternalStore(state?.subscribe ?? subscribeToNothing, () => state && selector(state.getState()));
}
