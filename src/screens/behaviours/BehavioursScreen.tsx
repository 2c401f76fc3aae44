import type { ReactNode } from 'react';

export function BehavioursScreen(): ReactNode {
  return null;
}
