import type { BehaviourImport } from '@/domain/behaviourSets';
import type { OperationInput } from '@/domain/types';
import { createId } from '@/services/ids';

import { useEnqueueOperations } from './useEnqueueOperations';

/** Returns a function that carries out a plan from `planBehaviourImport` in the class `classId`. */
export function useImportBehaviours(): (classId: string, plan: BehaviourImport) => void {
  const enqueueOperations = useEnqueueOperations();

  return (classId, { newBehaviours, archivedBehaviours }) =>
    enqueueOperations(
      ...archivedBehaviours.map(({ id }): OperationInput => ({
        type: 'update_behaviour',
        classId,
        behaviourId: id,
        archived: false,
      })),
      ...newBehaviours.map((template): OperationInput => ({
        type: 'create_behaviour',
        classId,
        behaviourId: createId(),
        ...template,
      })),
    );
}
