import type { ReactNode } from 'react';

export function StudentEditorScreen(): ReactNode {
  return null;
}
