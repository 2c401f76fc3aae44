import { useDeferredValue } from 'react';

/**
 * Returns the first `initialCount` of `items` on mount, and all of them from a background render straight after it.
 * A screen thus appears without waiting for the items below its first screenful.
 */
export function useProgressiveList<Item>(items: Item[], initialCount: number): Item[] {
  const isComplete = useDeferredValue(true, items.length <= initialCount);
  return isComplete ? items : items.slice(0, initialCount);
}
