import { getBalance } from '../points';
import type { Student } from '../types';

export const TOTALS_OPTIONS = [
  { value: 'earned', label: 'Points earned' },
  { value: 'balance', label: 'Points to spend' },
  { value: 'hidden', label: 'Hidden' },
] as const;

export type TotalsMode = (typeof TOTALS_OPTIONS)[number]['value'];

export function getPresentedTotal(student: Student, totalsMode: TotalsMode): number | null {
  if (totalsMode === 'hidden') return null;
  return totalsMode === 'balance' ? getBalance(student) : student.earnedPoints;
}
