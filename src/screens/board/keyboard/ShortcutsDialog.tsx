import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Dialog } from '@/components/common/Dialog';
import { Tag } from '@/components/common/Tag';
import { spacing } from '@/theme/spacing';

const SHORTCUTS = [
  { keys: 'Type a name', description: 'Find a student' },
  { keys: 'Arrow keys', description: 'Move between students' },
  { keys: 'Enter', description: 'Pick the student' },
  { keys: '1 to 9', description: 'Award that behaviour' },
  { keys: 'Ctrl/Cmd + Z', description: 'Undo the last award' },
  { keys: 'Esc', description: 'Close or cancel' },
  { keys: '?', description: 'Show these keys' },
];

export function ShortcutsDialog({ onClose }: { onClose: () => void }): ReactNode {
  return (
    <Dialog title="Keyboard shortcuts" onClose={onClose} actions={<Button label="Done" onPress={onClose} />}>
      {SHORTCUTS.map(({ keys, description }) => (
        <View key={keys} style={styles.row}>
          <AppText style={styles.description}>{description}</AppText>
          <Tag label={keys} />
        </View>
      ))}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  description: { flex: 1 },
});
