import { createSocketPush } from '@/services/push/socketPush';
import type { Push, PushDependencies, PushMessage } from '@/services/push/types';

const testMessageListeners = new Set<(message: PushMessage) => void>();

export function emitTestMessage(): void {
  testMessageListeners.forEach((listener) => listener({ type: 'invitation_received' }));
}

/** Delivers the messages of `emitTestMessage` as well as the server's. */
export function createFakePush(dependencies: PushDependencies): Push {
  const socketPush = createSocketPush(dependencies);

  return {
    register: socketPush.register,
    onMessage(listener) {
      const removeSocketListener = socketPush.onMessage(listener);
      testMessageListeners.add(listener);
      return () => {
        removeSocketListener();
        testMessageListeners.delete(listener);
      };
    },
  };
}
