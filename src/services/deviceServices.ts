import { createMicrophone } from './audio/microphone';
import { createSoundPlayer } from './audio/soundPlayer';
import { createServerBilling } from './billing/serverBilling';
import { createNotifications } from './notifications/notifications';
import { createPrinter } from './print/printer';
import { createSocketPush } from './push/socketPush';
import { tokenStorage } from './tokenStorage';
import type { Services } from './types';

export function createDeviceServices(apiUrl: string): Services {
  return {
    apiUrl,
    createSocket: (url) => new WebSocket(url),
    tokenStorage,
    soundPlayer: createSoundPlayer(),
    microphone: createMicrophone(),
    notifications: createNotifications(),
    printer: createPrinter(),
    createBilling: createServerBilling,
    createPush: createSocketPush,
  };
}
