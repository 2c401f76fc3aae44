import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { ListRow } from '@/components/common/ListRow';
import { spacing } from '@/theme/spacing';

interface ListEditorRowProps {
  text: string;
  onEdit: () => void;
  onRemove: () => void;
}

export function ListEditorRow({ text, onEdit, onRemove }: ListEditorRowProps): ReactNode {
  return (
    <View style={styles.row}>
      <ListRow bold title={text} aria-label={`Edit ${text}`} trailing={null} onPress={onEdit} style={styles.text} />
      <IconButton
        icon="trash-outline"
        iconSize={20}
        label={`Remove ${text}`}
        color="textSecondary"
        onPress={onRemove}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  text: { flex: 1, paddingHorizontal: spacing.xs },
});
