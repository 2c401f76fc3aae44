import type { ReactNode } from 'react';

export function InvitationNotice(): ReactNode {
  return null;
}
