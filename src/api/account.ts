import type { AxiosInstance } from 'axios';

export interface LoginRequest {
  email: string;
  password: string;
}

/** Creates an account and returns its session token. */
export async function createAccount(
  apiClient: AxiosInstance,
  request: LoginRequest & { displayName: string; timeZone: string },
): Promise<string> {
  const { data } = await apiClient.post<{ token: string }>('/auth/signup', request);
  return data.token;
}

/** Checks the credentials and returns a new session token. */
export async function createSession(apiClient: AxiosInstance, request: LoginRequest): Promise<string> {
  const { data } = await apiClient.post<{ token: string }>('/auth/login', request);
  return data.token;
}

/** Succeeds whether or not `email` has an account. */
export async function requestResetCode(apiClient: AxiosInstance, email: string): Promise<void> {
  await apiClient.post('/auth/forgot', { email });
}

/** Ends every session of the account. */
export async function resetPassword(apiClient: AxiosInstance, request: LoginRequest & { code: string }): Promise<void> {
  await apiClient.post('/auth/reset', request);
}

/** Ends the account's other sessions. */
export async function changePassword(
  apiClient: AxiosInstance,
  request: { currentPassword: string; newPassword: string },
): Promise<void> {
  await apiClient.post('/account/password', request);
}

export async function deleteAccount(apiClient: AxiosInstance, password: string): Promise<void> {
  await apiClient.delete('/account', { data: { password } });
}
