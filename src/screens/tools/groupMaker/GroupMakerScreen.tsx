import type { ReactNode } from 'react';

export function GroupMakerScreen(): ReactNode {
  return null;
}
