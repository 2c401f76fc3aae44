import { useState, type ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { formatCount } from '@/domain/formatCount';
import { getToolItems } from '@/domain/tools/toolLists';
import type { Classroom, ToolListKind } from '@/domain/types';

import { ClassroomGate } from '../common/ClassroomGate';
import { ToolMessage } from '../common/ToolMessage';
import { ListEditor } from './ListEditor';
import { LIST_WORDING } from './listWording';

export interface ListToolProps {
  classroom: Classroom;
  items: string[];
  onEdit: () => void;
}

interface EditableListToolProps {
  kind: ToolListKind;
  minItemCount: number;
  children: (props: ListToolProps) => ReactNode;
}

/** Renders a tool over one of the class's lists, or the list's editor. */
export function EditableListTool({ kind, minItemCount, children }: EditableListToolProps): ReactNode {
  const [isEditing, setIsEditing] = useState(false);
  const { itemName } = LIST_WORDING[kind];
  const onEdit = (): void => setIsEditing(true);

  function renderTool(classroom: Classroom): ReactNode {
    const items = getToolItems(classroom, kind);
    if (isEditing) return <ListEditor classroom={classroom} kind={kind} onClose={() => setIsEditing(false)} />;
    if (items.length >= minItemCount) return children({ classroom, items, onEdit });

    return (
      <ToolMessage
        subtitle={classroom.name}
        action={<Button label="Edit list" icon="create-outline" onPress={onEdit} />}
      >
        <EmptyState
          illustration="emptyRewards"
          title={`Add some ${itemName}s`}
          message={`This tool needs at least ${formatCount(minItemCount, itemName)}. The list is saved with the class.`}
        />
      </ToolMessage>
    );
  }

  return <ClassroomGate>{renderTool}</ClassroomGate>;
}
