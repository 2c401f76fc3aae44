import type { ReactNode } from 'react';

export function RewardsScreen(): ReactNode {
  return null;
}
