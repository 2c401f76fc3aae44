import type { ReactNode } from 'react';

export function SignUpScreen(): ReactNode {
  return null;
}
