import { sumBy, uniq } from 'es-toolkit';

import type { Classroom, Operation } from '@/domain/types';
import type { TeacherStore } from '@/store/teacherStore';

import type { InMemoryServer } from '../../dev/inMemoryServer/InMemoryServer';
import type { Device } from './device';

export interface OperationRecord {
  operation: Operation;
  store: TeacherStore;
  device: Device;
  isStored: boolean;
}

function getEntryIds({ recentBatches, recentRedemptions }: Classroom): string[] {
  return [...recentBatches, ...recentRedemptions].map(({ id }) => id);
}

/** Records what the teachers did, and collects every violation of an invariant. */
export class Oracle {
  readonly violations: string[] = [];
  /** By `clientId`, in the order that the teachers acted. */
  readonly records = new Map<string, OperationRecord>();

  constructor(private readonly server: InMemoryServer) {}

  check(condition: boolean, violation: string): void {
    if (!condition) {
      this.violations.push(violation);
    }
  }

  recordWrite(key: string): void {
    const record = this.records.get(key.split(':operation:')[1]);
    if (record) {
      record.isStored = true;
    }
  }

  getStoredRecords(device: Device): OperationRecord[] {
    return [...this.records.values()].filter((record) => record.isStored && record.device === device);
  }

  /**
   * Checks every state of `store` from now on, since a screen could render any of them. It must show
   * the awards in `recordsAtStartUp`, and keep showing every award that it has shown once.
   */
  watchScreen(store: TeacherStore, recordsAtStartUp: OperationRecord[]): void {
    const expectedBatchIds = new Set(
      recordsAtStartUp
        .filter((record) => record.store.teacherId === store.teacherId)
        .flatMap(({ operation }) => (operation.type === 'award_points' ? [operation.batchId] : [])),
    );
    const checkScreen = (): void => {
      for (const classroom of store.state.getState().data.classrooms) {
        this.checkTotals(classroom);
        this.checkNoAwardIsMissing(classroom, expectedBatchIds);
        classroom.recentBatches.forEach(({ id }) => expectedBatchIds.add(id));
      }
    };
    checkScreen();
    store.state.subscribe(checkScreen);
  }

  /** Checks that `classroom` counts each of its entries exactly once. */
  checkTotals(classroom: Classroom): void {
    const entryIds = getEntryIds(classroom);
    this.check(uniq(entryIds).length === entryIds.length, 'An entry is counted twice');
    for (const { id, earnedPoints } of classroom.students) {
      const awardedPoints = sumBy(classroom.recentBatches, (batch) =>
        batch.studentIds.includes(id) && !batch.revokedStudentIds.includes(id) ? batch.points : 0,
      );
      this.check(earnedPoints === awardedPoints, 'A total differs from the sum of its awards');
    }
  }

  /** Checks, after the queues have drained, what became of the operations stored on `device`. */
  checkOutcomes(store: TeacherStore, device: Device): void {
    const { rejections } = store.state.getState();
    const records = this.getStoredRecords(device).filter((record) => record.store.teacherId === store.teacherId);
    for (const { operation } of records) {
      const status = this.server.database.results.get(operation.clientId)?.status;
      const isReported = rejections.some(({ clientId }) => clientId === operation.clientId);
      this.check(status !== undefined, 'A stored operation never reached the server');
      this.check(isReported === (status === 'rejected'), 'A rejection and its notice disagree');
      if (operation.type === 'award_points' && status === 'applied') {
        const { recentBatches } = this.server.getClassroom(operation.classId);
        const batch = recentBatches.find(({ id }) => id === operation.batchId);
        this.check(batch?.awardedBy === store.teacherId, 'An award was sent as another teacher');
      }
    }
    const arrivalIndexes = records.map(({ operation }) =>
      this.server.operations.findIndex(({ clientId }) => clientId === operation.clientId),
    );
    for (const source of uniq(records.map((record) => record.store))) {
      const indexes = arrivalIndexes.filter((_, index) => records[index].store === source);
      this.check(
        indexes.every((arrivalIndex, index) => index === 0 || arrivalIndex >= indexes[index - 1]),
        'Operations reached the server out of order',
      );
    }
  }

  private checkNoAwardIsMissing(classroom: Classroom, expectedBatchIds: Set<string>): void {
    const entryIds = getEntryIds(classroom);
    for (const { operation } of this.records.values()) {
      if (
        operation.type === 'award_points' &&
        operation.classId === classroom.id &&
        expectedBatchIds.has(operation.batchId) &&
        this.server.database.results.get(operation.clientId)?.status !== 'rejected'
      ) {
        this.check(entryIds.includes(operation.batchId), 'An award vanished from a screen');
      }
    }
  }
}
