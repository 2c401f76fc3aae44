import { buildRejectionNotices } from '@/domain/notices/rejectionNotices';
import type { Classroom, OperationInput } from '@/domain/types';
import { SessionStore } from '@/sync/sessionStore';
import { runWithSyncLock } from '@/sync/syncLock';

import { InMemoryServer } from '../dev/inMemoryServer/InMemoryServer';
import { buildAwardOperation, buildClassroom, buildTeacher, TEACHER_ID } from './builders';
import { MemoryStorage } from './memoryStorage';
import { createMemoryTokenStorage } from './memoryTokenStorage';

/** The store and sync code without screens or triggers: cycles run only on `synchronize()`. */
export class TestDevice {
  readonly server = new InMemoryServer();
  readonly storage = new MemoryStorage();
  readonly tokenStorage = createMemoryTokenStorage();
  /** The first class as it was seeded. */
  readonly classroom: Classroom;
  session = this.createSession();

  constructor(classrooms = [buildClassroom()]) {
    this.classroom = classrooms[0];
    this.server.addTeacher(buildTeacher());
    classrooms.forEach((classroom) => this.server.saveClassroom(classroom));
  }

  static async createSignedIn(classrooms?: Classroom[]): Promise<TestDevice> {
    const device = new TestDevice(classrooms);
    await device.signIn();
    device.server.requests.length = 0;
    return device;
  }

  get connection() {
    return this.session.state.getState().connection!;
  }

  get state() {
    return this.connection.store.state.getState();
  }

  get status() {
    return this.session.state.getState().status;
  }

  /** The earned points that a screen shows for the first student. */
  get shownPoints(): number {
    return this.state.data.classrooms[0].students[0].earnedPoints;
  }

  get serverPoints(): number {
    return this.server.getClassroom(this.classroom.id).students[0].earnedPoints;
  }

  get notices() {
    return buildRejectionNotices(this.state.rejections);
  }

  get requestedRoutes(): string[] {
    return this.server.requests.map((request) => request.route);
  }

  /** Creates another instance of the app on the same storage, as a second tab is. */
  createSession(): SessionStore {
    return new SessionStore({
      apiUrl: 'http://localhost',
      httpAdapter: (config) => this.server.httpAdapter(config),
      storage: this.storage,
      tokenStorage: this.tokenStorage,
      runWithLock: runWithSyncLock,
    });
  }

  signIn(teacherId = TEACHER_ID): Promise<void> {
    return this.session.signIn(this.server.createToken(teacherId));
  }

  restart(): Promise<void> {
    this.session = this.createSession();
    return this.session.restoreSession();
  }

  enqueueOperations(...operations: OperationInput[]): Promise<void> {
    return this.connection.store.enqueueOperations(operations);
  }

  /** Awards 2 points to the first student. */
  enqueueAward(): Promise<void> {
    return this.enqueueOperations(buildAwardOperation(this.classroom));
  }

  synchronize(): Promise<boolean> {
    return this.connection.engine.synchronize();
  }
}
