import { difference, without } from 'es-toolkit';

import { pickIndex, type Random } from './random';

export interface PickerRound {
  /** In the order picked. A student stays listed while absent. */
  pickedIds: string[];
  /** Outlives the round, so that the next one does not open with the same student. */
  lastPickedId: string | null;
}

export const INITIAL_PICKER_ROUND: PickerRound = { pickedIds: [], lastPickedId: null };

export function resetRound(round: PickerRound): PickerRound {
  return { ...round, pickedIds: [] };
}

/** Picks one of `presentIds` as `lastPickedId`, in a new round if all of them have been picked. */
export function pickStudent(round: PickerRound, presentIds: readonly string[], random: Random): PickerRound {
  const pickedIds = difference(presentIds, round.pickedIds).length === 0 ? [] : round.pickedIds;
  const waitingIds = difference(presentIds, pickedIds);
  const candidateIds =
    waitingIds.length > 1 && round.lastPickedId ? without(waitingIds, round.lastPickedId) : waitingIds;
  const pickedId = candidateIds[pickIndex(candidateIds.length, random)];

  return pickedId === undefined ? round : { pickedIds: [...pickedIds, pickedId], lastPickedId: pickedId };
}
