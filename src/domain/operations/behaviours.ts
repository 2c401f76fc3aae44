import type { Behaviour, Classroom, OperationOfType } from '../types';
import { getNextSortOrder, mergeChanges, updateEntity } from './entityList';

export function createBehaviour(
  classroom: Classroom,
  { behaviourId, name, points, icon }: OperationOfType<'create_behaviour'>,
): Classroom {
  const sortOrder = getNextSortOrder(classroom.behaviours);
  const behaviour: Behaviour = { id: behaviourId, name, points, icon, archived: false, sortOrder };
  return { ...classroom, behaviours: [...classroom.behaviours, behaviour] };
}

export function updateBehaviour(
  classroom: Classroom,
  { behaviourId, name, points, icon, archived }: OperationOfType<'update_behaviour'>,
): Classroom {
  const behaviours = updateEntity(classroom.behaviours, behaviourId, (behaviour) =>
    mergeChanges(behaviour, { name, points, icon, archived }),
  );
  return { ...classroom, behaviours };
}

/** Moves the listed behaviours to the front. The others keep their order after them. */
export function reorderBehaviours(
  classroom: Classroom,
  { behaviourIds }: OperationOfType<'reorder_behaviours'>,
): Classroom {
  const getSortKey = (behaviour: Behaviour): number => {
    const listedIndex = behaviourIds.indexOf(behaviour.id);
    return listedIndex === -1 ? behaviourIds.length + behaviour.sortOrder : listedIndex;
  };
  const behaviours = [...classroom.behaviours]
    .sort((first, second) => getSortKey(first) - getSortKey(second))
    .map((behaviour, sortOrder) => ({ ...behaviour, sortOrder }));
  return { ...classroom, behaviours };
}
