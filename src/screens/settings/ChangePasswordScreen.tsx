import type { ReactNode } from 'react';

export function ChangePasswordScreen(): ReactNode {
  return null;
}
