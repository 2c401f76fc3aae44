import { replaceEqualDeep } from '@tanstack/react-query';
import { sortBy } from 'es-toolkit';
import { shallow } from 'zustand/shallow';

import { applyOperation, getOperationClassId } from '@/domain/applyOperation';
import type { Classroom, SyncResponse, TeacherData } from '@/domain/types';

import { getClientId } from './operationQueue';
import type { QueuedOperation, ServerState } from './types';

/** Returns `classrooms`, reusing every part of `previousClassrooms` that is equal. */
function shareClassrooms(classrooms: Classroom[], previousClassrooms: Classroom[] = []): Classroom[] {
  // Classes are matched by id, because their indexes shift when one is added or removed.
  const sharedClassrooms = classrooms.map((classroom) => {
    const previousClassroom = previousClassrooms.find(({ id }) => id === classroom.id);
    return replaceEqualDeep(previousClassroom, classroom);
  });
  return shallow(sharedClassrooms, previousClassrooms) ? previousClassrooms : sharedClassrooms;
}

/** Returns `serverState` updated by `response`, or `serverState` itself if nothing changed. */
export function mergeSyncResponse(
  serverState: ServerState,
  { classrooms, ...account }: SyncResponse,
  appliedOperations: QueuedOperation[],
): ServerState {
  const mergedAccount = replaceEqualDeep(serverState.account, account);
  const keptSnapshots = serverState.snapshots.filter(
    ({ classroom: { id } }) => account.classIds.includes(id) && !classrooms.some((classroom) => classroom.id === id),
  );
  if (
    mergedAccount === serverState.account &&
    classrooms.length === 0 &&
    keptSnapshots.length === serverState.snapshots.length
  ) {
    return serverState;
  }
  const changedSnapshots = classrooms.map((classroom) => ({
    classroom,
    includedClientIds: appliedOperations
      .filter(({ operation }) => getOperationClassId(operation) === classroom.id)
      .map(getClientId),
  }));
  return { account: mergedAccount, snapshots: [...keptSnapshots, ...changedSnapshots] };
}

/**
 * Returns what screens show: `serverState` with `operationQueue` applied. Whatever is equal in
 * `previousData` keeps its identity, so that only changed components render.
 */
export function buildTeacherData(
  { account, snapshots }: ServerState,
  operationQueue: QueuedOperation[],
  previousData?: TeacherData,
): TeacherData {
  const classrooms = snapshots.map((snapshot) => snapshot.classroom);
  const serverData: TeacherData = {
    teacher: account.teacher,
    classrooms: sortBy(classrooms, [({ id }) => account.classIds.indexOf(id)]),
    // After an interrupted save, a restored class can be in both records.
    deletedClassrooms: account.deletedClassrooms.filter(
      ({ id }) => !classrooms.some((classroom) => classroom.id === id),
    ),
    restorableClassrooms: [],
  };
  const includedClientIds = new Set(snapshots.flatMap((snapshot) => snapshot.includedClientIds));
  const data = operationQueue
    .filter((entry) => !includedClientIds.has(getClientId(entry)))
    .reduce((result, { operation, enqueuedAt }) => applyOperation(result, operation, enqueuedAt), serverData);
  return {
    ...data,
    teacher: replaceEqualDeep(previousData?.teacher, data.teacher),
    deletedClassrooms: replaceEqualDeep(previousData?.deletedClassrooms, data.deletedClassrooms),
    classrooms: shareClassrooms(data.classrooms, previousData?.classrooms),
  };
}
