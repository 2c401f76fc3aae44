import type { ReactNode } from 'react';

export function TimerPill(): ReactNode {
  return null;
}
