import type { ReactNode } from 'react';

import { IconButton } from '@/components/common/IconButton';
import type { DocumentActions } from '@/hooks/useDocumentActions';

/** An icon for a `ButtonRow` that has no room for a third label. */
export function SharePdfButton({ actions }: { actions: DocumentActions }): ReactNode {
  return (
    <IconButton
      icon={actions.shareIcon}
      label={actions.shareLabel}
      size={56}
      color="primary"
      fill="primaryContainer"
      disabled={actions.pendingAction === 'share'}
      onPress={actions.sharePdf}
    />
  );
}
