import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

/** Runs the fake timers that are due within `durationMs`. */
export function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function setAppState(state: AppStateStatus) {
  return act(async () => {
    AppState.currentState = state;
    const { calls, results } = jest.mocked(AppState.addEventListener).mock;
    calls.forEach(([eventType, listener], index) => {
      const isRemoved = results[index].value.remove.mock.calls.length > 0;
      if (eventType === 'change' && !isRemoved) listener(state);
    });
  });
}

/** Moves the fake clock with no timer running, as for a suspended app, and then returns to the foreground. */
export async function suspendApp(durationMs: number) {
  await setAppState('background');
  jest.setSystemTime(Date.now() + durationMs);
  await setAppState('active');
  await advanceTime(1000);
}
