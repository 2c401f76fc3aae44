/** Exposes `commands` in the browser's console, as in `tallywood.setEntitlementNone()`. */
export function registerDevCommands(commands: Record<string, () => unknown>): void {
  Object.assign(globalThis, { tallywood: commands });
  console.info(`Developer commands on the global "tallywood": ${Object.keys(commands).join(', ')}`);
}
