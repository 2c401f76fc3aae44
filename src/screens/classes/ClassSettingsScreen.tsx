import type { ReactNode } from 'react';

export function ClassSettingsScreen(): ReactNode {
  return null;
}
