import type { ServerEvent } from '@/domain/types';

export type PushMessage = Extract<ServerEvent, { type: 'invitation_received' }>;

export interface Push {
  /** Starts the delivery of messages to this device. Returns a function that stops it. */
  register: () => () => void;
  /** Returns a function that removes `listener`. */
  onMessage: (listener: (message: PushMessage) => void) => () => void;
}

export interface PushDependencies {
  /** Each member is called with every event from the app's WebSocket. */
  serverEventListeners: Set<(event: ServerEvent) => void>;
}
