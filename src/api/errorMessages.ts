import { isAxiosError } from 'axios';

import { MAX_CLASSROOMS_PER_TEACHER, MAX_COTEACHERS_PER_CLASSROOM } from '@/constants/limits';
import type { ErrorResponse, LimitName } from '@/domain/types';

import { getErrorCode } from './errors';

const DEFAULT_MESSAGE = 'Something went wrong. Please try again.';

const ERROR_MESSAGES: Partial<Record<ReturnType<typeof getErrorCode>, string>> = {
  network_error: 'Can’t reach Tallywood. Check your connection and try again.',
  service_unavailable: 'Tallywood is busy right now. Try again in a moment.',
  too_many_attempts: 'Too many tries. Wait a few minutes, then try again.',
  invalid_request: 'That wasn’t accepted. Check what you typed and try again.',
  unauthorized: 'Sign in again to do this.',
  forbidden: 'Only the class owner can do this.',
  class_not_found: 'This class was deleted, or is no longer shared with you.',
  invalid_credentials: 'Email or password is incorrect',
  wrong_password: 'That isn’t your current password',
  email_taken: 'This email already has an account. Sign in instead.',
  invalid_reset_code: 'That code is wrong or has expired. Check the latest email, or send a new code.',
  invitation_not_found: 'We can’t find that invitation. Check the code in your email.',
  invitation_used: 'This code has already been used. Ask the class owner for a new invitation.',
  invitation_revoked: 'This invitation was cancelled. Ask the class owner for a new one.',
  invitation_expired: 'This invitation has expired. Ask the class owner to resend it.',
  already_member: 'This teacher is already in the class.',
  already_invited: 'This address already has an invitation. You can resend it from the list.',
};

const LIMIT_MESSAGES: Partial<Record<LimitName, string>> = {
  classrooms: `You already have ${MAX_CLASSROOMS_PER_TEACHER} classes. Delete or leave one first.`,
  coteachers: `A class can have up to ${MAX_COTEACHERS_PER_CLASSROOM} co-teachers, counting invitations.`,
};

/** Words a failed request for the teacher. */
export function describeError(error: unknown): string {
  if (!isAxiosError<Partial<ErrorResponse> | null>(error)) return DEFAULT_MESSAGE;
  const limitName = error.response?.data?.limitName;
  return (limitName ? LIMIT_MESSAGES[limitName] : ERROR_MESSAGES[getErrorCode(error)]) ?? DEFAULT_MESSAGE;
}
