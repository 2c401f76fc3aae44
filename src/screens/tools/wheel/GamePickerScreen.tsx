import type { ReactNode } from 'react';

export function GamePickerScreen(): ReactNode {
  return null;
}
