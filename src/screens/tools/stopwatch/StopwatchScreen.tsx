import type { ReactNode } from 'react';

export function StopwatchScreen(): ReactNode {
  return null;
}
