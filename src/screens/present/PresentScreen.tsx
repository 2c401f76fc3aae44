import type { ReactNode } from 'react';

export function PresentScreen(): ReactNode {
  return null;
}
