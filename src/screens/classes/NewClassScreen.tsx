import type { ReactNode } from 'react';

export function NewClassScreen(): ReactNode {
  return null;
}
