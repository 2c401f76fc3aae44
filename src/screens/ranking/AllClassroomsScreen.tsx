import type { ReactNode } from 'react';

export function AllClassroomsScreen(): ReactNode {
  return null;
}
