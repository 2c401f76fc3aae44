import { createDeviceServices } from '@/services/deviceServices';
import type { Services } from '@/services/types';

import { createFakeBilling } from './fakeBilling';
import { createFakePush } from './fakePush';

export function createDevServices(apiUrl: string): Services {
  return { ...createDeviceServices(apiUrl), createBilling: createFakeBilling, createPush: createFakePush };
}
