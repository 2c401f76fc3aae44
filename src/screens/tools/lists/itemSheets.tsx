import { upperFirst } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { object, string } from 'yup';

import { FormSheet } from '@/components/common/FormSheet';
import { FormTextField } from '@/components/common/FormTextField';
import { MAX_TOOL_ITEM_LENGTH } from '@/constants/limits';
import { getNewItemsError, parseToolItems, TOOL_ITEM_RULES } from '@/domain/tools/toolLists';
import type { ToolListKind } from '@/domain/types';
import { buildTextSchema } from '@/domain/validation';

import { LIST_WORDING } from './listWording';

const ITEM_SCHEMA = object({ text: buildTextSchema(TOOL_ITEM_RULES) });

interface AddItemsSheetProps {
  kind: ToolListKind;
  existingCount: number;
  onSubmit: (items: string[]) => void;
  onClose: () => void;
}

export function AddItemsSheet({ kind, existingCount, onSubmit, onClose }: AddItemsSheetProps): ReactNode {
  const { itemName, example } = LIST_WORDING[kind];
  const schema = object({
    text: string()
      .default('')
      .test((text, context) => {
        const message = getNewItemsError(parseToolItems(text), existingCount);
        return message === undefined || context.createError({ message });
      }),
  });

  return (
    <FormSheet
      title={`Add ${itemName}s`}
      submitLabel="Add to the list"
      initialValues={{ text: '' }}
      schema={schema}
      onSubmit={({ text }) => onSubmit(parseToolItems(text))}
      onClose={onClose}
    >
      <FormTextField
        name="text"
        label={`One ${itemName} on each line`}
        placeholder={example}
        multiline
        autoFocus
        style={styles.input}
      />
    </FormSheet>
  );
}

interface EditItemSheetProps {
  kind: ToolListKind;
  text: string;
  onSubmit: (text: string) => void;
  onClose: () => void;
}

export function EditItemSheet({ kind, text, onSubmit, onClose }: EditItemSheetProps): ReactNode {
  const { itemName } = LIST_WORDING[kind];

  return (
    <FormSheet
      title={`Edit ${itemName}`}
      initialValues={{ text }}
      schema={ITEM_SCHEMA}
      onSubmit={(values) => onSubmit(values.text)}
      onClose={onClose}
    >
      <FormTextField
        name="text"
        label={upperFirst(itemName)}
        maxCharacters={MAX_TOOL_ITEM_LENGTH}
        multiline
        autoFocus
        style={styles.input}
      />
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  input: { height: 132 },
});
