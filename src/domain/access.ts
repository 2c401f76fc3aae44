import { millisecondsInDay } from 'date-fns/constants';

import type { Teacher } from './types';

/** Returns the days of trial left at `now`, rounded up; 0 for a teacher who is not on trial. */
export function getTrialDaysLeft(teacher: Teacher, now: Date | number): number {
  if (teacher.entitlement !== 'trial') {
    return 0;
  }
  const remainingMs = Date.parse(teacher.trialEndsAt) - Number(now);
  return Math.max(0, Math.ceil(remainingMs / millisecondsInDay));
}

/** Returns whether `teacher` may give new awards and open tools at `now`. */
export function hasAccess(teacher: Teacher, now: Date | number): boolean {
  return teacher.entitlement === 'monthly' || teacher.entitlement === 'yearly' || getTrialDaysLeft(teacher, now) > 0;
}
