const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 15_000;

/**
 * Returns the delay before a retry after `failureCount` consecutive failures. The random factor
 * spreads out the devices that lost the server at the same moment.
 */
export function getRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(MAX_DELAY_MS, INITIAL_DELAY_MS * 2 ** (failureCount - 1));
  return delayMs * (0.5 + Math.random() / 2);
}
