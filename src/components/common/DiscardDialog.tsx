import type { ReactNode } from 'react';

import { ConfirmDialog } from './ConfirmDialog';

interface DiscardDialogProps {
  onDiscard: () => void;
  onCancel: () => void;
}

export function DiscardDialog({ onDiscard, onCancel }: DiscardDialogProps): ReactNode {
  return (
    <ConfirmDialog
      destructive
      title="Discard your changes?"
      message="They haven’t been saved yet."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={onDiscard}
      onCancel={onCancel}
    />
  );
}
