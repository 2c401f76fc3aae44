import type { ReactNode } from 'react';

import { Button } from './Button';
import { Dialog } from './Dialog';

interface LimitDialogProps {
  /** Names the limit. */
  message: string;
  onClose: () => void;
}

export function LimitDialog({ message, onClose }: LimitDialogProps): ReactNode {
  return (
    <Dialog
      title="No room for more"
      message={message}
      actions={<Button label="OK" onPress={onClose} />}
      onClose={onClose}
    />
  );
}
