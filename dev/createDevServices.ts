import { createApiClient } from '@/api/client';
import { fetchChanges } from '@/api/sync';
import type { Entitlement } from '@/domain/types';
import { createDeviceServices } from '@/services/deviceServices';
import type { Services } from '@/services/types';

import { registerDevCommands } from './devCommands';
import { createFakeBilling, type FakeBillingMode } from './fakeBilling';
import { createFakePush, emitTestMessage } from './fakePush';
import { putEntitlement } from './putEntitlement';

async function setEntitlement(services: Services, entitlement: Entitlement): Promise<void> {
  const session = await services.tokenStorage.loadSession();
  if (!session) throw new Error('setEntitlement requires a signed-in teacher');
  const apiClient = createApiClient(services, session);
  const { teacher } = await fetchChanges(apiClient, []);
  await putEntitlement(apiClient, teacher.email, entitlement);
}

/** The device's services with fake Billing and Push, and the developer commands that drive the fakes. */
export function createDevServices(apiUrl: string): Services {
  const services = createDeviceServices(apiUrl);
  let billingMode: FakeBillingMode = 'succeed';

  registerDevCommands({
    setEntitlementNone: () => setEntitlement(services, 'none'),
    setEntitlementTrial: () => setEntitlement(services, 'trial'),
    setEntitlementMonthly: () => setEntitlement(services, 'monthly'),
    setEntitlementYearly: () => setEntitlement(services, 'yearly'),
    makeBillingSucceed: () => (billingMode = 'succeed'),
    makeBillingFail: () => (billingMode = 'fail'),
    makeBillingDelay: () => (billingMode = 'delay'),
    emitTestPush: emitTestMessage,
  });

  return {
    ...services,
    createBilling: (dependencies) => createFakeBilling(dependencies, () => billingMode),
    createPush: createFakePush,
  };
}
