import type { ReactNode } from 'react';

export function ClassToolsScreen(): ReactNode {
  return null;
}
