import type { ReactNode } from 'react';

export function NoiseMeterScreen(): ReactNode {
  return null;
}
