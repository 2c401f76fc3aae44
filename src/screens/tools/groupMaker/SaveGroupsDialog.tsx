import type { ReactNode } from 'react';

import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { LimitDialog } from '@/components/common/LimitDialog';
import { MAX_GROUPS_PER_CLASSROOM } from '@/constants/limits';
import { useShowToast } from '@/context/ToastContext';
import { formatCount } from '@/domain/formatCount';
import { buildTableGroupOperations } from '@/domain/tools/tableGroups';
import type { Classroom, Group, Student } from '@/domain/types';
import { useEnqueueOperations } from '@/hooks/useEnqueueOperations';
import { createId } from '@/services/ids';

function describeSaving(tableGroups: Group[], groupCount: number): string {
  const names = tableGroups.map((group) => group.name);
  const keptNames = names.slice(0, groupCount).join(', ');
  const deletedNames = names.slice(groupCount).join(', ');

  if (!keptNames)
    return `The class board will show ${formatCount(groupCount, 'table group')}. You can rename them in Groups.`;
  const deletion = deletedNames && ` These table groups will be deleted: ${deletedNames}.`;
  return `Everyone here moves to a new table. In order, the groups take the names ${keptNames}.${deletion} Nobody’s points change.`;
}

interface SaveGroupsDialogProps {
  classroom: Classroom;
  groups: Student[][];
  onClose: () => void;
}

export function SaveGroupsDialog({ classroom, groups, onClose }: SaveGroupsDialogProps): ReactNode {
  const enqueueOperations = useEnqueueOperations();
  const showToast = useShowToast();

  function saveGroups(): void {
    const memberIdLists = groups.map((members) => members.map((student) => student.id));
    enqueueOperations(...buildTableGroupOperations(classroom, memberIdLists, createId));
    onClose();
    showToast('Saved as the table groups');
  }

  if (groups.length > MAX_GROUPS_PER_CLASSROOM) {
    const message = `A class can have up to ${MAX_GROUPS_PER_CLASSROOM} table groups. Make fewer groups to save them.`;
    return <LimitDialog message={message} onClose={onClose} />;
  }
  return (
    <ConfirmDialog
      title="Save as the table groups?"
      message={describeSaving(classroom.groups, groups.length)}
      confirmLabel="Save groups"
      onConfirm={saveGroups}
      onCancel={onClose}
    />
  );
}
