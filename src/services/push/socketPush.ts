import type { ServerEvent } from '@/domain/types';

import type { Push, PushDependencies, PushMessage } from './types';

/** Delivers invitation notices over the app's own WebSocket, so only while the app is open. */
export function createSocketPush({ serverEventListeners }: PushDependencies): Push {
  const messageListeners = new Set<(message: PushMessage) => void>();

  function forwardEvent(event: ServerEvent): void {
    if (event.type === 'invitation_received') messageListeners.forEach((listener) => listener(event));
  }

  return {
    register() {
      serverEventListeners.add(forwardEvent);
      return () => void serverEventListeners.delete(forwardEvent);
    },
    onMessage(listener) {
      messageListeners.add(listener);
      return () => void messageListeners.delete(listener);
    },
  };
}
