import type { ReactNode } from 'react';

export function CoteachersScreen(): ReactNode {
  return null;
}
