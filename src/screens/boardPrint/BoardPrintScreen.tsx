import type { ReactNode } from 'react';

export function BoardPrintScreen(): ReactNode {
  return null;
}
