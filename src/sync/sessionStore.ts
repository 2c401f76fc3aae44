import { type AxiosInstance, isAxiosError } from 'axios';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createApiClient } from '@/api/client';
import { rethrowUnlessRequestError } from '@/api/errors';
import { fetchChanges } from '@/api/sync';
import type { Teacher } from '@/domain/types';
import type { ConnectionServices } from '@/services/connectionTypes';
import { TeacherStorage } from '@/store/teacherStorage';
import { TeacherStore } from '@/store/teacherStore';
import type { Account, KeyValueStorage } from '@/store/types';

import { SyncEngine } from './syncEngine';
import type { SyncLock } from './syncLock';

export type SessionStatus = 'loading' | 'signedOut' | 'signedIn' | 'expired';

/** Binds one teacher's store to one token, so that a queue is never sent as another teacher. */
export interface Connection {
  store: TeacherStore;
  token: string;
  apiClient: AxiosInstance;
  engine: SyncEngine;
}

export interface SessionState {
  status: SessionStatus;
  /** Set while `status` is `signedIn` or `expired`. An expired connection's engine is stopped. */
  connection: Connection | null;
  /** The teacher of the previous connection, for screens that unmount just after sign-out. */
  previousTeacher?: Teacher;
}

export interface SessionDependencies extends Omit<ConnectionServices, 'createSocket'> {
  storage: KeyValueStorage;
  runWithLock: SyncLock;
}

/** Tracks who is signed in, and opens and closes that teacher's store. */
export class SessionStore {
  readonly state: StoreApi<SessionState> = createStore<SessionState>(() => ({
    status: 'loading',
    connection: null,
  }));

  constructor(private readonly dependencies: SessionDependencies) {}

  /** Adopts the stored session: at start-up, and after another tab signs in or out. */
  async restoreSession(): Promise<void> {
    try {
      await this.openStoredSession();
    } catch (error) {
      // Nothing is erased, so the teacher's queue is still there after the next sign-in.
      this.activate(null);
      if (!isAxiosError(error)) {
        console.warn('The stored session could not be read', error);
      }
    }
  }

  /** Resolves once the teacher is known. Rejects, changing nothing, if the server cannot be asked. */
  async signIn(token: string): Promise<void> {
    // The response's snapshots are unusable until the teacher's stored queue has been sent.
    const apiClient = createApiClient(this.dependencies, { token });
    const { teacher, classIds, deletedClassrooms } = await fetchChanges(apiClient, []);
    const store = await this.openStore(teacher.id, { teacher, classIds, deletedClassrooms });
    if (!store) {
      throw new Error(`The store of teacher ${teacher.id} did not open`);
    }
    const connection = this.createConnection(store, token);
    await connection.engine.synchronize();
    await this.dependencies.tokenStorage.saveSession({ teacherId: teacher.id, token });
    this.activate(connection);
  }

  /** Deletes the session and the teacher's data from the device. It needs no network. */
  async signOut(): Promise<void> {
    const { connection } = this.state.getState();
    connection?.apiClient.post('/auth/logout').catch(rethrowUnlessRequestError);
    await Promise.all([this.dependencies.tokenStorage.deleteSession(), this.closeSession()]);
  }

  private async openStoredSession(): Promise<void> {
    const session = await this.dependencies.tokenStorage.loadSession();
    if (!session) {
      return this.closeSession();
    }
    const store = await this.openStore(session.teacherId);
    if (!store) {
      // The iOS keychain outlives a reinstall, which deletes the teacher's stored data.
      return this.signIn(session.token);
    }
    this.activate(this.createConnection(store, session.token));
  }

  private async closeSession(): Promise<void> {
    const { connection } = this.state.getState();
    this.activate(null);
    await connection?.store.eraseStorage();
  }

  /** Reuses the open store for the same teacher, because its queue may not all be stored. */
  private async openStore(teacherId: string, account?: Account): Promise<TeacherStore | null> {
    const openStore = this.state.getState().connection?.store;
    if (openStore?.teacherId === teacherId) {
      return openStore;
    }
    const storage = new TeacherStorage(this.dependencies.storage, teacherId);
    const storedState = await storage.loadState(account);
    if (!storedState) {
      return null;
    }
    await storage.saveAccount(storedState.serverState.account);
    return new TeacherStore(storedState, storage);
  }

  private createConnection(store: TeacherStore, token: string): Connection {
    const apiClient = createApiClient(this.dependencies, {
      token,
      onUnauthorized: () => this.expireToken(token),
    });
    const engine = new SyncEngine(store, apiClient, this.dependencies.runWithLock);
    return { store, token, apiClient, engine };
  }

  private activate(connection: Connection | null): void {
    const previousConnection = this.state.getState().connection;
    previousConnection?.engine.stop();
    this.state.setState({
      status: connection ? 'signedIn' : 'signedOut',
      connection,
      previousTeacher: previousConnection?.store.state.getState().data.teacher,
    });
  }

  private expireToken(token: string): void {
    const { connection } = this.state.getState();
    if (connection?.token === token) {
      connection.engine.stop();
      this.state.setState({ status: 'expired' });
    }
  }
}
