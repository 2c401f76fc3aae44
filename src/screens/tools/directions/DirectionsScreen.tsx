import type { ReactNode } from 'react';

export function DirectionsScreen(): ReactNode {
  return null;
}
