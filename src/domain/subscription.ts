import { formatCount } from './formatCount';
import type { Checkout, Entitlement } from './types';

export const TRIAL_LENGTH_DAYS = 14;

export type Plan = Extract<Entitlement, 'monthly' | 'yearly'>;

export function isSubscription(entitlement: Entitlement): entitlement is Plan {
  return entitlement === 'monthly' || entitlement === 'yearly';
}

/** Words the state of a teacher without a subscription, as one sentence in two parts. */
export function describeAccess(
  entitlement: Entitlement,
  trialDaysLeft: number,
): { emphasis: string; remainder: string } {
  if (trialDaysLeft > 0) {
    return { emphasis: `${formatCount(trialDaysLeft, 'day')} left`, remainder: ' in your trial' };
  }
  return { emphasis: entitlement === 'trial' ? 'Your trial has ended' : 'Your plan has ended', remainder: '' };
}

export const PLAN_NAMES: Record<Plan, string> = { monthly: 'Monthly', yearly: 'Yearly' };
export const PLAN_PERIODS: Record<Plan, string> = { monthly: 'a month', yearly: 'a year' };

export function getPlanPrice(checkout: Checkout, plan: Plan): string {
  return plan === 'yearly' ? checkout.yearlyPrice : checkout.monthlyPrice;
}
