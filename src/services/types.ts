import type { AxiosAdapter, AxiosInstance } from 'axios';

import type { Microphone, SoundPlayer } from './audio/types';
import type { Billing } from './billing/types';
import type { Notifications } from './notifications/types';
import type { Printer } from './print/types';
import type { Push, PushDependencies } from './push/types';

export interface TokenStorage {
  getToken: () => Promise<string | null>;
  setToken: (token: string) => Promise<void>;
  deleteToken: () => Promise<void>;
}

/** Everything that the app needs from outside itself. An entry point passes these to `<App>`. */
export interface Services {
  /** The server's origin, without a trailing slash. */
  apiUrl: string;
  httpAdapter?: AxiosAdapter;
  createSocket: (url: string) => WebSocket;
  tokenStorage: TokenStorage;
  soundPlayer: SoundPlayer;
  microphone: Microphone;
  notifications: Notifications;
  printer: Printer;
  createBilling: (apiClient: AxiosInstance) => Billing;
  createPush: (dependencies: PushDependencies) => Push;
}
