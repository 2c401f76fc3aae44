import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { describeError } from '@/api/errorMessages';
import { Banner } from '@/components/common/Banner';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { useShowToast } from '@/context/ToastContext';

interface RegenerateLinkDialogProps {
  regenerateLink: () => Promise<void>;
  onClose: () => void;
}

export function RegenerateLinkDialog({ regenerateLink, onClose }: RegenerateLinkDialogProps): ReactNode {
  const showToast = useShowToast();
  const regeneration = useMutation({
    mutationFn: regenerateLink,
    onSuccess: () => {
      showToast('The new link is ready');
      onClose();
    },
  });

  return (
    <ConfirmDialog
      title="Make a new link?"
      message="The old link stops working at once, and any screen showing it is cleared. You’ll need to paste the new one into your display tool."
      confirmLabel="Replace link"
      destructive
      loading={regeneration.isPending}
      onConfirm={() => regeneration.mutate()}
      onCancel={onClose}
    >
      {regeneration.isError && (
        <Banner tone="error" icon="alert-circle-outline" title={describeError(regeneration.error)} />
      )}
    </ConfirmDialog>
  );
}
