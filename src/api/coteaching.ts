import type { AxiosInstance } from 'axios';

import type { Invitation } from '@/domain/types';

/** The invitation exists, and its code works, even when `mailSent` is false. */
export type SentInvitation = Pick<Invitation, 'id' | 'code' | 'expiresAt'> & { mailSent: boolean };

/** Returns the pending and the expired invitations. Only the owner may ask. */
export async function fetchInvitations(apiClient: AxiosInstance, classId: string): Promise<Invitation[]> {
  const { data } = await apiClient.get<Invitation[]>(`/classrooms/${classId}/invitations`);
  return data;
}

export async function createInvitation(
  apiClient: AxiosInstance,
  request: { classId: string; email: string },
): Promise<SentInvitation> {
  const { data } = await apiClient.post<SentInvitation>('/invitations', request);
  return data;
}

export async function resendInvitation(apiClient: AxiosInstance, invitationId: string): Promise<SentInvitation> {
  const { data } = await apiClient.post<SentInvitation>(`/invitations/${invitationId}/resend`);
  return data;
}

export async function revokeInvitation(apiClient: AxiosInstance, invitationId: string): Promise<void> {
  await apiClient.delete(`/invitations/${invitationId}`);
}

/** Returns the id of the class that was joined. */
export async function acceptInvitation(apiClient: AxiosInstance, code: string): Promise<string> {
  const { data } = await apiClient.post<{ classId: string }>('/invitations/accept', { code });
  return data.classId;
}

/** Removes a co-teacher. With the caller's own id, the caller leaves the class. */
export async function removeMember(apiClient: AxiosInstance, classId: string, teacherId: string): Promise<void> {
  await apiClient.delete(`/classrooms/${classId}/members/${teacherId}`);
}
