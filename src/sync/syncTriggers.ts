import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

import type { ServerEvent } from '@/domain/types';
import type { ConnectionServices } from '@/services/connectionTypes';

import { getRetryDelayMs } from './backoff';
import { connectToServerEvents } from './serverEvents';
import type { Connection } from './sessionStore';

export const POLL_INTERVAL_MS = 3000;

/**
 * Starts a sync cycle now, and again after each new operation, server event, reconnection, return
 * to the foreground, network change and poll interval. Returns a function that stops all of them.
 */
export function startSyncTriggers(
  { store, engine, token }: Connection,
  services: Pick<ConnectionServices, 'apiUrl' | 'createSocket'>,
  onServerEvent: (event: ServerEvent) => void,
): () => void {
  let pollTimer: ReturnType<typeof setTimeout> | undefined;
  let latestCycle: Promise<boolean> | undefined;
  let failureCount = 0;

  async function triggerCycle(): Promise<void> {
    clearTimeout(pollTimer);
    const cycle = engine.synchronize();
    if (cycle === latestCycle) {
      return;
    }
    latestCycle = cycle;
    failureCount = (await cycle) ? 0 : failureCount + 1;
    if (cycle !== latestCycle) {
      return;
    }
    if (failureCount > 0) {
      pollTimer = setTimeout(triggerCycle, getRetryDelayMs(failureCount));
    } else if (AppState.currentState !== 'background') {
      pollTimer = setTimeout(triggerCycle, POLL_INTERVAL_MS);
    }
  }

  const unsubscribeFromQueue = store.state.subscribe((state, previousState) => {
    if (state.operationQueue.length > previousState.operationQueue.length) {
      void triggerCycle();
    }
  });
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') {
      void triggerCycle();
    }
  });
  const networkSubscription = addNetworkStateListener(triggerCycle);
  const closeSocket = connectToServerEvents(services, token, {
    onConnect: triggerCycle,
    onEvent: (event) => {
      void triggerCycle();
      onServerEvent(event);
    },
  });
  void triggerCycle();

  return () => {
    latestCycle = undefined;
    clearTimeout(pollTimer);
    unsubscribeFromQueue();
    appStateSubscription.remove();
    networkSubscription.remove();
    closeSocket();
  };
}
