import { buildTeacher } from '../../test/builders';
import { getTrialDaysLeft, hasAccess } from './access';

const trialEndsAt = '2025-03-15T09:00:00.000Z';
const TRIAL_END_TIME = Date.parse(trialEndsAt);

test.each([
  ['trial', TRIAL_END_TIME - 1, true],
  ['trial', TRIAL_END_TIME, false],
  ['none', TRIAL_END_TIME - 1, false],
  ['monthly', TRIAL_END_TIME, true],
  ['yearly', TRIAL_END_TIME, true],
])('access with entitlement %s at %d is %s', (entitlement, now, expected) => {
  expect(hasAccess(buildTeacher({ entitlement, trialEndsAt }), now)).toBe(expected);
});

test.each([
  ['2025-03-01T09:00:00Z', 14],
  ['2025-03-15T08:00:00Z', 1],
  ['2025-04-01T09:00:00Z', 0],
])('at %s the trial has %d days left', (now, expected) => {
  expect(getTrialDaysLeft(buildTeacher({ trialEndsAt }), new Date(now))).toBe(expected);
});
