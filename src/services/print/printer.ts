import type { Printer } from './types';

export function createPrinter(): Printer {
  return {};
}
