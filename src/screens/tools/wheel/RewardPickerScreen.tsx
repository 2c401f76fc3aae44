import type { ReactNode } from 'react';

export function RewardPickerScreen(): ReactNode {
  return null;
}
