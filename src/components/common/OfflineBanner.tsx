import type { ReactNode } from 'react';

import { formatCount } from '@/domain/formatCount';
import { useSyncStatus } from '@/hooks/useSyncStatus';

import { Banner } from './Banner';

/** Renders nothing while the server is reachable. */
export function OfflineBanner({ singleLine }: { singleLine?: boolean }): ReactNode {
  const { isOffline, pendingOperationCount } = useSyncStatus();
  if (!isOffline) return null;

  return (
    <Banner
      singleLine={singleLine}
      tone="warning"
      icon="cloud-offline-outline"
      title="Offline – will sync"
      detail={pendingOperationCount > 0 ? `${formatCount(pendingOperationCount, 'change')} saved` : undefined}
    />
  );
}
