import type { ReactNode } from 'react';

export function LiveDisplayScreen(): ReactNode {
  return null;
}
