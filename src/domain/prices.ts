import type { Checkout } from './types';

const MONTHS_IN_YEAR = 12;
/** "£4.99", "4,99 €" or "$5". A price with grouped digits does not match, since it is ambiguous. */
const PRICE_PATTERN = /^(\D*)(\d+)(?:([.,])(\d{2}))?(\D*)$/;

interface Price {
  prefix: string;
  amount: number;
  /** Undefined for a whole amount. */
  decimalSeparator: string | undefined;
  suffix: string;
}

export interface YearlySaving {
  percent: number;
  /** The yearly price divided by twelve, written like it. */
  pricePerMonth: string;
}

function parsePrice(text: string): Price | null {
  const match = PRICE_PATTERN.exec(text);
  if (!match) return null;
  const [, prefix = '', units, decimalSeparator, hundredths = '0', suffix = ''] = match;
  return { prefix, amount: Number(`${units}.${hundredths}`), decimalSeparator, suffix };
}

/** The operator's prices are free text. Returns null unless they are comparable and yearly is cheaper. */
export function getYearlySaving({ monthlyPrice, yearlyPrice }: Omit<Checkout, 'url'>): YearlySaving | null {
  const monthly = parsePrice(monthlyPrice);
  const yearly = parsePrice(yearlyPrice);
  if (!monthly || !yearly || monthly.prefix !== yearly.prefix || monthly.suffix !== yearly.suffix) return null;

  const amountPerMonth = yearly.amount / MONTHS_IN_YEAR;
  const percent = Math.floor((100 * (monthly.amount - amountPerMonth)) / monthly.amount);
  if (!(percent > 0)) return null;

  const digits = amountPerMonth.toFixed(2).replace('.', yearly.decimalSeparator ?? monthly.decimalSeparator ?? '.');
  return { percent, pricePerMonth: `${yearly.prefix}${digits}${yearly.suffix}` };
}
