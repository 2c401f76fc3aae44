import type { ReactNode } from 'react';

export function StudentReportScreen(): ReactNode {
  return null;
}
