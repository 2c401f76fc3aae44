import type { ServerEvent } from '@/domain/types';
import type { ConnectionServices, EventSocket } from '@/services/connectionTypes';

import { getRetryDelayMs } from './backoff';

interface ServerEventHandlers {
  onConnect: () => void;
  onEvent: (event: ServerEvent) => void;
}

/** Keeps a WebSocket to `/events` open, reconnecting with backoff. Returns a function to close it. */
export function connectToServerEvents(
  { apiUrl, createSocket }: Pick<ConnectionServices, 'apiUrl' | 'createSocket'>,
  token: string,
  { onConnect, onEvent }: ServerEventHandlers,
): () => void {
  let socket: EventSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isStopped = false;

  function connect(): void {
    socket = createSocket(`${apiUrl.replace(/^http/, 'ws')}/events`);
    socket.addEventListener('open', () => {
      failureCount = 0;
      socket.send(JSON.stringify({ token }));
      onConnect();
    });
    socket.addEventListener('message', ({ data }) => onEvent(JSON.parse(String(data))));
    socket.addEventListener('close', () => {
      if (!isStopped) {
        failureCount += 1;
        reconnectTimer = setTimeout(connect, getRetryDelayMs(failureCount));
      }
    });
  }

  connect();
  return () => {
    isStopped = true;
    clearTimeout(reconnectTimer);
    socket.close();
  };
}
