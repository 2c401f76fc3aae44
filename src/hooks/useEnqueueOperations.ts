import { useCallback } from 'react';

import { useSessionContext } from '@/context/SessionContext';
import type { OperationInput } from '@/domain/types';

/** Returns a function that shows `operations` at once, stores them and syncs them in order. */
export function useEnqueueOperations(): (...operations: OperationInput[]) => void {
  const store = useSessionContext().connection?.store;
  return useCallback((...operations) => void store?.enqueueOperations(operations), [store]);
}
