import type { Checkout, Entitlement } from './types';

export const TRIAL_LENGTH_DAYS = 14;

export type Plan = Extract<Entitlement, 'monthly' | 'yearly'>;

export const PLAN_NAMES: Record<Plan, string> = { monthly: 'Monthly', yearly: 'Yearly' };
export const PLAN_PERIODS: Record<Plan, string> = { monthly: 'a month', yearly: 'a year' };

export function isSubscription(entitlement: Entitlement): entitlement is Plan {
  return entitlement === 'monthly' || entitlement === 'yearly';
}

export function describeEndedAccess(entitlement: Entitlement): string {
  return entitlement === 'trial' ? 'Your trial has ended' : 'Your plan has ended';
}

export function getPlanPrice(checkout: Checkout, plan: Plan): string {
  return plan === 'yearly' ? checkout.yearlyPrice : checkout.monthlyPrice;
}
