import type { ReactNode } from 'react';

export function AddStudentsScreen(): ReactNode {
  return null;
}
