import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import type { ErrorCode } from '@/domain/types';

export interface RouteRequest<Body = unknown> {
  /** The method and path, such as `POST /ops`. */
  route: string;
  params: Record<string, string>;
  query: Record<string, string>;
  body: Body;
  token: string | undefined;
}

/** Returns the response body (a string is sent as it is, undefined is 204) or throws `ApiError`. */
export type RouteHandler<Body> = (request: RouteRequest<Body>) => unknown;

export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
  ) {
    super(`The request failed with ${code}`);
  }
}

/** Returns the values of the `:name` segments of `pattern`, or null if `route` does not match. */
export function matchRoute(pattern: string, route: string): Record<string, string> | null {
  const match = new RegExp(`^${pattern.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(route);
  return match && { ...match.groups };
}

/** Returns the response to `config`, or throws it if `status` is an error, as an adapter must. */
export function settleResponse(config: InternalAxiosRequestConfig, status: number, body: unknown): AxiosResponse {
  const data = typeof body === 'object' ? JSON.stringify(body) : (body ?? '');
  const response = { config, status, statusText: '', headers: {}, data };
  if (config.validateStatus?.(status) === false) {
    throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
  }
  return response;
}

export function createNetworkError(config: InternalAxiosRequestConfig): AxiosError {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
}
