import type { AxiosAdapter } from 'axios';

import type { TokenStorage } from '@/services/connectionTypes';
import type { TeacherStore } from '@/store/teacherStore';
import type { KeyValueStorage } from '@/store/types';
import { SessionStore } from '@/sync/sessionStore';
import { runWithSyncLock } from '@/sync/syncLock';

import { createNetworkError, settleResponse } from '../../dev/inMemoryServer/http';
import type { InMemoryServer } from '../../dev/inMemoryServer/InMemoryServer';
import type { Device } from './device';
import type { Oracle } from './oracle';
import type { Scheduler } from './scheduler';

export interface Environment {
  server: InMemoryServer;
  scheduler: Scheduler;
  oracle: Oracle;
}

/** One run of the app, on a phone or in a tab: the real store and sync code on simulated I/O. */
export class AppProcess {
  readonly session: SessionStore;

  constructor(
    readonly device: Device,
    private readonly environment: Environment,
  ) {
    this.session = new SessionStore({
      apiUrl: 'http://localhost',
      httpAdapter: this.sendRequest,
      storage: this.createStorage(),
      tokenStorage: this.createTokenStorage(),
      runWithLock: device.hasTabs ? (_name, task) => device.runWithLock(this, task) : runWithSyncLock,
    });
    const recordsAtStartUp = environment.oracle.getStoredRecords(device);
    this.session.state.subscribe(({ connection }, previousState) => {
      if (connection && connection.store !== previousState.connection?.store) {
        environment.oracle.watchScreen(connection.store, recordsAtStartUp);
      }
    });
    device.sessionListeners.add(this.restoreSession);
    this.restoreSession();
  }

  get store(): TeacherStore | undefined {
    return this.session.state.getState().connection?.store;
  }

  synchronize(): void {
    void this.session.state.getState().connection?.engine.synchronize();
  }

  kill(): void {
    this.environment.scheduler.cancelSteps(this);
    this.device.sessionListeners.delete(this.restoreSession);
    this.device.releaseLocks(this);
  }

  private readonly restoreSession = (): void => void this.session.restoreSession();

  private readonly sendRequest: AxiosAdapter = async (config) => {
    const { server, scheduler } = this.environment;
    const deliverRequest = () => Promise.allSettled([server.httpAdapter(config)]);
    const fault = await scheduler.waitForTurn(this);
    switch (fault) {
      case 'captivePortal':
        return settleResponse(config, 200, '<html>Sign in to the school network</html>');
      case 'serverError':
        return settleResponse(config, 503, { code: 'service_unavailable', message: '' });
      case 'lostRequest':
        throw createNetworkError(config);
      case 'lostResponse':
        await deliverRequest();
        throw createNetworkError(config);
      case 'lateArrival':
        void scheduler.waitForTurn(null).then(deliverRequest);
        throw createNetworkError(config);
    }
    const [outcome] = await deliverRequest();
    await scheduler.waitForTurn(this);
    if (outcome.status === 'rejected') {
      throw outcome.reason;
    }
    return outcome.value;
  };

  /** Each written or removed key is a step of its own, so a kill can fall between any two. */
  private createStorage(): KeyValueStorage {
    const { storage } = this.device;
    const { scheduler, oracle } = this.environment;
    return {
      getAllKeys: () => storage.getAllKeys(),
      multiGet: (keys) => storage.multiGet(keys),
      setItem: async (key, value) => {
        await scheduler.waitForTurn(this);
        await storage.setItem(key, value);
        oracle.recordWrite(key);
      },
      multiRemove: async (keys) => {
        for (const key of keys) {
          await scheduler.waitForTurn(this);
          await storage.multiRemove([key]);
        }
      },
    };
  }

  private createTokenStorage(): TokenStorage {
    const { device } = this;
    return {
      loadSession: async () => device.session,
      saveSession: async (session) => {
        await this.environment.scheduler.waitForTurn(this);
        device.session = session;
        [...device.sessionListeners]
          .filter((listener) => listener !== this.restoreSession)
          .forEach((listener) => listener());
      },
      deleteSession: () => Promise.reject(new Error('The simulation never signs out')),
      subscribe: () => () => {},
    };
  }
}
