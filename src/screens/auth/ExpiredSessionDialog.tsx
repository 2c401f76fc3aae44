import type { ReactNode } from 'react';

export function ExpiredSessionDialog(): ReactNode {
  return null;
}
