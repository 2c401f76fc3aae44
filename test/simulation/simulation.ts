import { setImmediate } from 'node:timers/promises';

import { isEqual } from 'es-toolkit';

import { rethrowUnlessRequestError } from '@/api/errors';
import { RECENT_ENTRY_COUNT } from '@/constants/limits';
import type { Classroom, OperationInput } from '@/domain/types';
import { createId } from '@/services/ids';

import { InMemoryServer } from '../../dev/inMemoryServer/InMemoryServer';
import {
  buildAwardOperation,
  buildClassroom,
  buildMember,
  buildRedeemOperation,
  buildTeacher,
  TEACHER_ID,
} from '../builders';
import { AppProcess } from './appProcess';
import type { Action, Command } from './commands';
import { Device } from './device';
import { Oracle } from './oracle';
import { Scheduler } from './scheduler';

const COTEACHER_ID = createId();
const TEACHER_IDS = [TEACHER_ID, COTEACHER_ID];
const MEMBERS = [buildMember(), buildMember({ teacherId: COTEACHER_ID, role: 'coteacher' })];

function buildOperation(classroom: Classroom, action: Action, choice: number): OperationInput {
  const classId = classroom.id;
  const batch = classroom.recentBatches[choice % classroom.recentBatches.length];
  if (action === 'revoke' && batch) {
    const { id: batchId, studentIds, points } = batch;
    return { type: 'revoke_awards', classId, batchId, studentIds, points };
  }
  if (action === 'rename') {
    return { type: 'update_classroom', classId, name: `Class ${choice}` };
  }
  return action === 'redeem' ? buildRedeemOperation(classroom) : buildAwardOperation(classroom);
}

/** Two teachers who share two classes, on two phones and a browser with two tabs. */
export class Simulation {
  readonly server = new InMemoryServer();
  readonly scheduler = new Scheduler();
  readonly oracle = new Oracle(this.server);
  private readonly classrooms = [0, 1].map(() => buildClassroom({ members: MEMBERS }));
  private readonly processes: AppProcess[];

  constructor() {
    TEACHER_IDS.forEach((id) => this.server.addTeacher(buildTeacher({ id })));
    this.classrooms.forEach((classroom) => this.server.saveClassroom(classroom));
    const browser = this.createDevice(TEACHER_ID, true);
    const phones = TEACHER_IDS.map((teacherId) => this.createDevice(teacherId, false));
    this.processes = [...phones, browser, browser].map((device) => new AppProcess(device, this));
  }

  /** Runs `commands`, then ends all faults and lets every queue drain. Returns the violations. */
  async run(commands: Command[]): Promise<string[]> {
    await this.scheduler.runAllSteps();
    for (const command of commands) {
      jest.advanceTimersByTime(1);
      await this.runCommand(command);
      await setImmediate();
    }
    await this.checkRecovery();
    return [...new Set(this.oracle.violations)];
  }

  private createDevice(teacherId: string, hasTabs: boolean): Device {
    const device = new Device(hasTabs);
    device.session = { teacherId, token: this.server.createToken(teacherId) };
    return device;
  }

  private async runCommand(command: Command): Promise<void> {
    if (command.type === 'runSteps') {
      for (let index = 0; index < command.stepCount; index += 1) {
        await this.scheduler.runStep(command.choice, index === 0 ? command.fault : null);
      }
      return;
    }
    if (command.type === 'toggleMembership') {
      const classroom = this.server.getClassroom(this.classrooms[1].id);
      const members = classroom.members.length === 1 ? MEMBERS : MEMBERS.slice(0, 1);
      return this.server.saveClassroom({ ...classroom, members });
    }
    const appProcess = this.processes[command.processIndex];
    const { device } = appProcess;
    switch (command.type) {
      case 'act':
        return void this.performAction(appProcess, command.action, command.choice);
      case 'synchronize':
        return appProcess.synchronize();
      case 'kill':
        return this.restartProcess(command.processIndex);
      case 'expireToken':
        return this.server.revokeTokens(device.session?.token);
      case 'limitStorage':
        device.storage.quota = device.storage.usage + command.freeSpace;
        return;
      case 'signIn': {
        // Typing a password takes longer than any pending write or request.
        const { status } = appProcess.session.state.getState();
        if (['expired', 'signedOut'].includes(status) && !this.scheduler.hasSteps(appProcess)) {
          this.signIn(appProcess, TEACHER_IDS[command.choice % TEACHER_IDS.length]);
        }
      }
    }
  }

  private async performAction(appProcess: AppProcess, action: Action, choice: number): Promise<void> {
    const { store, device } = appProcess;
    const classrooms = store?.state.getState().data.classrooms ?? [];
    const classroom = classrooms[choice % classrooms.length];
    if (!store || !classroom || this.isHistoryFull(classroom)) {
      return;
    }
    const write = store.enqueueOperations([buildOperation(classroom, action, choice)]);
    const [{ operation }] = store.state.getState().operationQueue.slice(-1);
    const record = { operation, store, device, isStored: false };
    this.oracle.records.set(operation.clientId, record);
    appProcess.synchronize();

    await write;
    if (!record.isStored) {
      const snapshotKeys = device.storage.getKeys(`${store.teacherId}:snapshot`);
      const { hasUnstoredOperations } = store.state.getState();
      this.oracle.check(hasUnstoredOperations, 'An operation was not stored, with no warning');
      this.oracle.check(snapshotKeys.length === 0, 'A snapshot displaced an operation');
    }
  }

  /** The oracle identifies awards by `recentBatches`, so that list must never be truncated. */
  private isHistoryFull(classroom: Classroom): boolean {
    const awards = [...this.oracle.records.values()].filter(
      ({ operation }) => operation.type === 'award_points' && operation.classId === classroom.id,
    );
    return awards.length === RECENT_ENTRY_COUNT - 1;
  }

  private signIn(appProcess: AppProcess, teacherId: string): void {
    appProcess.session.signIn(this.server.createToken(teacherId)).catch(rethrowUnlessRequestError);
  }

  private restartProcess(processIndex: number): void {
    const appProcess = this.processes[processIndex];
    appProcess.kill();
    this.processes[processIndex] = new AppProcess(appProcess.device, this);
  }

  private async checkRecovery(): Promise<void> {
    this.processes.forEach(({ device }) => (device.storage.quota = Infinity));
    await this.scheduler.runAllSteps();
    for (const teacherId of TEACHER_IDS) {
      await this.checkConvergence(teacherId);
      // What was reported must have been stored, or be reported again.
      for (const processIndex of this.processes.keys()) {
        this.restartProcess(processIndex);
      }
      await this.synchronizeAll();
      this.processes.forEach(({ store, device }) => this.oracle.checkOutcomes(store!, device));
    }
    this.classrooms.forEach(({ id }) => this.oracle.checkTotals(this.server.getClassroom(id)));
  }

  private async checkConvergence(teacherId: string): Promise<void> {
    for (const appProcess of this.processes) {
      this.signIn(appProcess, teacherId);
      await this.scheduler.runAllSteps();
    }
    await this.synchronizeAll();
    const { classrooms } = this.server.database.getChanges(teacherId, []);
    for (const { store } of this.processes) {
      const { data, operationQueue } = store!.state.getState();
      this.oracle.check(operationQueue.length === 0, 'A queue did not drain');
      this.oracle.check(isEqual(data.classrooms, classrooms), 'A device differs from the server');
    }
  }

  private async synchronizeAll(): Promise<void> {
    await this.scheduler.runAllSteps();
    this.processes.forEach((appProcess) => appProcess.synchronize());
    await this.scheduler.runAllSteps();
  }
}
