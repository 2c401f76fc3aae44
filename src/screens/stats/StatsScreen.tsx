import type { ReactNode } from 'react';

export function StatsScreen(): ReactNode {
  return null;
}
