import type { Microphone, SoundPlayer } from './audio/types';
import type { Billing, BillingDependencies } from './billing/types';
import type { ConnectionServices } from './connectionTypes';
import type { Notifications } from './notifications/types';
import type { Printer } from './print/types';
import type { Push, PushDependencies } from './push/types';

/** Everything that the app needs from outside itself. An entry point passes these to `<App>`. */
export interface Services extends ConnectionServices {
  soundPlayer: SoundPlayer;
  microphone: Microphone;
  notifications: Notifications;
  printer: Printer;
  createBilling: (dependencies: BillingDependencies) => Billing;
  createPush: (dependencies: PushDependencies) => Push;
}
