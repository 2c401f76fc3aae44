import type { ReactNode } from 'react';

import { Button } from './Button';
import { Dialog, type DialogProps } from './Dialog';

interface ConfirmDialogProps extends Omit<DialogProps, 'actions' | 'onClose'> {
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  loading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive,
  loading,
  onConfirm,
  onCancel,
  ...dialogProps
}: ConfirmDialogProps): ReactNode {
  return (
    <Dialog
      {...dialogProps}
      onClose={onCancel}
      actions={
        <>
          <Button
            label={confirmLabel}
            variant={destructive ? 'danger' : 'primary'}
            loading={loading}
            onPress={onConfirm}
          />
          <Button label={cancelLabel} variant="link" onPress={onCancel} />
        </>
      }
    />
  );
}
