import axios, { type AxiosAdapter } from 'axios';

import type { Classroom, Operation, OperationInput, OperationResult, ServerEvent, Teacher } from '@/domain/types';
import { createId } from '@/services/ids';

import { Database } from './database';
import { FakeSocket } from './fakeSocket';
import { ApiError, createNetworkError, matchRoute, type RouteHandler, type RouteRequest, settleResponse } from './http';
import { addDefaultRoutes } from './routes';

export const DEFAULT_PASSWORD = 'correct horse';

/** A stand-in for the API, reached through an axios adapter and fake sockets. */
export class InMemoryServer {
  readonly database = new Database();
  /** Passwords by teacher id. */
  readonly passwords = new Map<string, string>();
  /** Every request that arrived, oldest first. */
  readonly requests: RouteRequest[] = [];
  /** Every operation that arrived, once each, oldest first. */
  readonly operations: Operation[] = [];
  private readonly teacherIdsByToken = new Map<string, string>();
  private readonly routes: { pattern: string; handler: RouteHandler<unknown> }[] = [];
  private readonly sockets: FakeSocket[] = [];
  private isOffline = false;

  constructor() {
    addDefaultRoutes(this);
  }

  readonly httpAdapter: AxiosAdapter = async (config) => {
    if (this.isOffline) {
      throw createNetworkError(config);
    }
    const url = new URL(axios.getUri(config));
    const request: RouteRequest = {
      route: `${config.method?.toUpperCase()} ${url.pathname}`,
      params: {},
      query: Object.fromEntries(url.searchParams),
      body: JSON.parse(config.data ?? 'null'),
      token: config.headers.Authorization?.toString().replace('Bearer ', ''),
    };
    this.requests.push(request);
    try {
      const body = await this.dispatchRequest(request);
      return settleResponse(config, body === undefined ? 204 : 200, body);
    } catch (error) {
      if (error instanceof ApiError) {
        return settleResponse(config, error.status, { code: error.code, message: error.message });
      }
      throw error;
    }
  };

  readonly createSocket = (): FakeSocket => {
    const socket = new FakeSocket();
    this.sockets.push(socket);
    if (this.isOffline) {
      socket.close();
    } else {
      socket.emitEvent('open');
    }
    return socket;
  };

  /** Handles a pattern such as `GET /classrooms/:classId/stats`, ahead of earlier handlers. */
  addRoute<Body>(pattern: string, handler: RouteHandler<Body>): void {
    this.routes.unshift({
      pattern,
      // Each handler gets its own copy of the body, typed as it declares.
      handler: (request) => handler({ ...request, body: JSON.parse(JSON.stringify(request.body)) }),
    });
  }

  /** While offline, every request fails and every socket closes. */
  setOffline(isOffline: boolean): void {
    this.isOffline = isOffline;
    if (isOffline) {
      this.sockets.forEach((socket) => socket.close());
    }
  }

  addTeacher(teacher: Teacher, password = DEFAULT_PASSWORD): void {
    this.database.teachers.set(teacher.id, teacher);
    this.passwords.set(teacher.id, password);
  }

  updateTeacher(teacherId: string, changes: Partial<Teacher>): void {
    this.database.teachers.set(teacherId, { ...this.database.getTeacher(teacherId), ...changes });
    this.broadcastEvent({ type: 'sync_required' });
  }

  /** Adds or replaces a class. Its `recentBatches` may hold a history of any length. */
  saveClassroom(classroom: Classroom): void {
    this.database.saveClassroom(classroom);
    this.broadcastEvent({ type: 'sync_required' });
  }

  getClassroom(classId: string): Classroom {
    return this.database.getClassroom(classId);
  }

  /** Performs `operations` as a device of `teacherId` would. A missing `clientId` is generated. */
  executeOperations(teacherId: string, operations: (Operation | OperationInput)[]): OperationResult[] {
    const results = operations.map((input) => {
      const operation = { clientId: createId(), ...input };
      if (!this.database.results.has(operation.clientId)) {
        this.operations.push(operation);
      }
      return this.database.executeOperation(teacherId, operation);
    });
    this.broadcastEvent({ type: 'sync_required' });
    return results;
  }

  createToken(teacherId: string): string {
    const token = createId();
    this.teacherIdsByToken.set(token, teacherId);
    return token;
  }

  /** Makes `token` invalid, or every token if it is omitted. */
  revokeTokens(token?: string): void {
    if (token === undefined) {
      this.teacherIdsByToken.clear();
    } else {
      this.teacherIdsByToken.delete(token);
    }
  }

  /** Returns the id of the teacher who sent `request`, or throws a 401. */
  authenticateRequest({ token }: RouteRequest): string {
    const teacherId = this.teacherIdsByToken.get(token ?? '');
    if (!teacherId) {
      throw new ApiError(401, 'unauthorized');
    }
    return teacherId;
  }

  broadcastEvent(event: ServerEvent): void {
    for (const socket of this.sockets) {
      if (this.teacherIdsByToken.has(socket.token ?? '')) {
        socket.emitEvent('message', JSON.stringify(event));
      }
    }
  }

  private dispatchRequest(request: RouteRequest): unknown {
    for (const { pattern, handler } of this.routes) {
      const params = matchRoute(pattern, request.route);
      if (params) {
        return handler({ ...request, params });
      }
    }
    throw new ApiError(404, 'not_found');
  }
}
