import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { removeMember } from '@/api/coteaching';
import { describeError } from '@/api/errorMessages';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { FieldError } from '@/components/common/FieldError';
import { useShowToast } from '@/context/ToastContext';
import type { Classroom, Member } from '@/domain/types';
import { useApiClient } from '@/hooks/useApiClient';
import { useSynchronize } from '@/hooks/useSynchronize';
import { useTeacher } from '@/hooks/useTeacher';

interface RemoveMemberDialogProps {
  classroom: Classroom;
  /** The current teacher's own membership means leaving the class. */
  member: Member;
  onClose: () => void;
}

export function RemoveMemberDialog({ classroom, member, onClose }: RemoveMemberDialogProps): ReactNode {
  const apiClient = useApiClient();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const synchronize = useSynchronize();
  const isLeaving = useTeacher().id === member.teacherId;
  const removal = useMutation({
    mutationFn: async () => {
      // The server would reject the queued awards of a teacher who has left.
      await synchronize();
      await removeMember(apiClient, classroom.id, member.teacherId);
    },
    onSuccess: () => {
      onClose();
      if (isLeaving) navigation.navigate('Tabs', { screen: 'Classes' }, { pop: true });
      showToast(isLeaving ? `You’ve left ${classroom.name}` : `${member.displayName} was removed`);
      void synchronize();
    },
  });
  const consequence = isLeaving
    ? 'You’ll need a new invitation to come back. The points you gave stay.'
    : `They lose ${classroom.name} straight away. The points they gave stay.`;

  return (
    <ConfirmDialog
      destructive
      title={isLeaving ? `Leave ${classroom.name}?` : `Remove ${member.displayName}?`}
      message={`${consequence} The class gets a new live display link, and the old one stops working.`}
      confirmLabel={isLeaving ? 'Leave' : 'Remove'}
      loading={removal.isPending}
      onConfirm={() => removal.mutate()}
      onCancel={onClose}
    >
      {removal.isError && <FieldError message={describeError(removal.error)} />}
    </ConfirmDialog>
  );
}
