import type { ReactNode } from 'react';

export function TrialBanner(_props: { compact?: boolean }): ReactNode {
  return null;
}
