/** Runs `task` while no other tab holds the lock called `name`. */
export async function runWithSyncLock(name: string, task: () => Promise<void>): Promise<void> {
  // Web Locks need HTTPS or localhost. Without them, the server still applies each operation once.
  await (window.isSecureContext ? navigator.locks.request(name, task) : task());
}
