import type { ReactNode } from 'react';

export function NamePickerScreen(): ReactNode {
  return null;
}
