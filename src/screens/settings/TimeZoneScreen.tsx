import type { ReactNode } from 'react';

export function TimeZoneScreen(): ReactNode {
  return null;
}
