import type { AxiosAdapter } from 'axios';

/** One record, so that a token can never be read with another teacher's id. */
export interface StoredSession {
  teacherId: string;
  token: string;
}

export interface TokenStorage {
  loadSession(): Promise<StoredSession | null>;
  saveSession(session: StoredSession): Promise<void>;
  deleteSession(): Promise<void>;
  /** Calls `listener` when another browser tab changes the session. Returns an unsubscriber. */
  subscribe(listener: () => void): () => void;
}

/** The part of `WebSocket` that the app uses. */
export interface EventSocket {
  addEventListener(type: 'open' | 'close', listener: () => void): void;
  addEventListener(type: 'message', listener: (event: { data?: unknown }) => void): void;
  send(data: string): void;
  close(): void;
}

export interface ConnectionServices {
  /** The API's absolute address, without a trailing slash. */
  apiUrl: string;
  /** Replaces axios's network transport. */
  httpAdapter?: AxiosAdapter;
  createSocket: (url: string) => EventSocket;
  tokenStorage: TokenStorage;
}
