import type { EventSocket } from '@/services/connectionTypes';

type SocketEventType = 'open' | 'close' | 'message';
type SocketListener = (event: { data?: unknown }) => void;

/** A connection to `/events`. It delivers events asynchronously, as a WebSocket does. */
export class FakeSocket implements EventSocket {
  /** The token of the first message. */
  token: string | undefined;
  isClosed = false;
  private readonly listeners: { type: SocketEventType; listener: SocketListener }[] = [];

  addEventListener(type: SocketEventType, listener: SocketListener): void {
    this.listeners.push({ type, listener });
  }

  send(data: string): void {
    this.token ??= JSON.parse(data).token;
  }

  close(): void {
    if (!this.isClosed) {
      this.isClosed = true;
      this.emitEvent('close');
    }
  }

  emitEvent(type: SocketEventType, data?: string): void {
    void Promise.resolve().then(() => {
      for (const entry of this.listeners) {
        if (entry.type === type && (type === 'close' || !this.isClosed)) {
          entry.listener({ data });
        }
      }
    });
  }
}
