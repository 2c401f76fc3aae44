import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { ButtonRow } from '@/components/common/ButtonRow';
import { EmptyState } from '@/components/common/EmptyState';
import { ReorderableList } from '@/components/common/ReorderableList';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { MAX_TOOL_LIST_ITEMS } from '@/constants/limits';
import { getToolItems } from '@/domain/tools/toolLists';
import type { Classroom, ToolListKind } from '@/domain/types';
import { useEnqueueOperations } from '@/hooks/useEnqueueOperations';

import { AddItemsSheet, EditItemSheet } from './itemSheets';
import { ListEditorRow } from './ListEditorRow';
import { LIST_WORDING } from './listWording';

interface Row {
  /** Stays with the text when rows move, and tells equal texts apart. */
  id: string;
  text: string;
}

function buildRows(items: string[]): Row[] {
  return items.map((text, index) => ({
    text,
    id: `${items.slice(0, index).filter((item) => item === text).length}:${text}`,
  }));
}

interface ListEditorProps {
  classroom: Classroom;
  kind: ToolListKind;
  onClose: () => void;
}

/** Saves each change at once. */
export function ListEditor({ classroom, kind, onClose }: ListEditorProps): ReactNode {
  const navigation = useNavigation();
  const enqueueOperations = useEnqueueOperations();
  const scrollRef = useAnimatedRef<ScrollView>();
  const [isAdding, setIsAdding] = useState(false);
  const [editedRow, setEditedRow] = useState<Row>();
  const [removal, setRemoval] = useState<{ text: string; index: number }>();
  const { itemName } = LIST_WORDING[kind];
  const items = getToolItems(classroom, kind);
  const rows = buildRows(items);
  const isFull = items.length >= MAX_TOOL_LIST_ITEMS;

  // Going back returns to the tool, and any other navigation proceeds.
  usePreventRemove(true, ({ data: { action } }) =>
    ['GO_BACK', 'POP'].includes(action.type) ? onClose() : navigation.dispatch(action),
  );

  function saveItems(nextItems: string[]): void {
    setRemoval(undefined);
    enqueueOperations({ type: 'set_tool_list', classId: classroom.id, kind, items: nextItems });
  }

  function removeItem(text: string, index: number): void {
    saveItems(items.filter((_item, itemIndex) => itemIndex !== index));
    setRemoval({ text, index });
  }

  function replaceRow(row: Row, text: string): void {
    // Another device may have removed the row while its sheet was open.
    const isListed = rows.some(({ id }) => id === row.id);
    saveItems(isListed ? rows.map((other) => (other.id === row.id ? text : other.text)) : [...items, text]);
  }

  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <ScreenHeader
          title={`Edit ${itemName}s`}
          subtitle={`${classroom.name} · ${items.length} of ${MAX_TOOL_LIST_ITEMS}`}
        />
      }
      footer={
        <>
          {removal && (
            <Banner
              icon="trash-outline"
              title={`Removed “${removal.text}”`}
              action={{
                label: 'Undo',
                onPress: () =>
                  saveItems([...items.slice(0, removal.index), removal.text, ...items.slice(removal.index)]),
              }}
            />
          )}
          <ButtonRow>
            <Button
              grow
              variant="tonal"
              icon="add"
              label={isFull ? 'List is full' : `Add ${itemName}s`}
              disabled={isFull}
              onPress={() => setIsAdding(true)}
            />
            <Button grow label="Done" onPress={onClose} />
          </ButtonRow>
        </>
      }
    >
      {rows.length === 0 ? (
        <EmptyState
          illustration="emptyRewards"
          title={`No ${itemName}s yet`}
          message="Type them in, or paste a whole list."
        />
      ) : (
        <ReorderableList
          items={rows}
          scrollRef={scrollRef}
          getLabel={(row) => row.text}
          onReorder={(nextRows) => saveItems(nextRows.map((row) => row.text))}
          renderItem={(row, index) => (
            <ListEditorRow
              text={row.text}
              onEdit={() => setEditedRow(row)}
              onRemove={() => removeItem(row.text, index)}
            />
          )}
        />
      )}
      {isAdding && (
        <AddItemsSheet
          kind={kind}
          existingCount={items.length}
          onSubmit={(newItems) => saveItems([...items, ...newItems])}
          onClose={() => setIsAdding(false)}
        />
      )}
      {editedRow && (
        <EditItemSheet
          kind={kind}
          text={editedRow.text}
          onSubmit={(text) => replaceRow(editedRow, text)}
          onClose={() => setEditedRow(undefined)}
        />
      )}
    </Screen>
  );
}
