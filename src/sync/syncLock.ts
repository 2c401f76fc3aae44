/** Runs `task` while no other instance of the app holds the lock called `name`. */
export type SyncLock = (name: string, task: () => Promise<void>) => Promise<void>;

// A phone runs one instance of the app.
export const runWithSyncLock: SyncLock = (_name, task) => task();
