import { createServerBilling } from '@/services/billing/serverBilling';
import { createSocketPush } from '@/services/push/socketPush';
import type { Services } from '@/services/types';

import type { InMemoryServer } from '../dev/inMemoryServer/InMemoryServer';
import { createFakeMicrophone } from './fakes/microphone';
import { createFakeNotifications } from './fakes/notifications';
import { createFakePrinter } from './fakes/printer';
import { createFakeSoundPlayer } from './fakes/soundPlayer';
import { createMemoryTokenStorage } from './memoryTokenStorage';

export function createFakeServices(server: InMemoryServer) {
  return {
    apiUrl: 'http://localhost',
    httpAdapter: server.httpAdapter,
    createSocket: server.createSocket,
    tokenStorage: createMemoryTokenStorage(),
    soundPlayer: createFakeSoundPlayer(),
    microphone: createFakeMicrophone(),
    notifications: createFakeNotifications(),
    printer: createFakePrinter(),
    createBilling: createServerBilling,
    createPush: createSocketPush,
  } satisfies Services;
}
