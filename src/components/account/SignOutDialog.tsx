import type { ReactNode } from 'react';

import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { formatCount } from '@/domain/formatCount';
import { useSession } from '@/hooks/useSession';
import { useSyncStatus } from '@/hooks/useSyncStatus';

/** Confirms a sign-out, and warns for as long as there are changes that it would lose. */
export function SignOutDialog({ onCancel }: { onCancel: () => void }): ReactNode {
  const { signOut } = useSession();
  const { pendingOperationCount } = useSyncStatus();
  const wording =
    pendingOperationCount > 0
      ? {
          title: `${formatCount(pendingOperationCount, 'change hasn’t', 'changes haven’t')} synced`,
          message: 'If you sign out now, anything that hasn’t synced is lost. Stay signed in and go online to keep it.',
          confirmLabel: 'Sign out anyway',
          cancelLabel: 'Stay signed in',
          destructive: true,
        }
      : {
          title: 'Sign out?',
          message: 'Your classes are safe in your account, and will be removed from this device.',
          confirmLabel: 'Sign out',
        };

  return <ConfirmDialog {...wording} onConfirm={signOut} onCancel={onCancel} />;
}
