import type { ReactNode } from 'react';

export function DeletedClassesScreen(): ReactNode {
  return null;
}
