import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { TextField } from '@/components/common/TextField';
import { spacing } from '@/theme/spacing';

const MAX_FIELD_HEIGHT = 176;
const FIELD_HEIGHT_PER_WINDOW_HEIGHT = 0.22;

interface RosterFieldProps {
  text: string;
  error?: string;
  onChange: (text: string) => void;
}

function countLines(text: string): number {
  return text.split('\n').length;
}

export function RosterField({ text, error, onChange }: RosterFieldProps): ReactNode {
  const height = Math.min(MAX_FIELD_HEIGHT, useWindowDimensions().height * FIELD_HEIGHT_PER_WINDOW_HEIGHT);

  const changeText = (nextText: string): void => {
    // Only a paste adds several lines at once, and the on-screen keyboard would hide its preview.
    if (Keyboard.isVisible() && countLines(nextText) - countLines(text) > 1) Keyboard.dismiss();
    onChange(nextText);
  };

  return (
    <View style={styles.input}>
      <TextField
        multiline
        autoFocus
        label="Class list"
        detail="One name on each line"
        icon="clipboard-outline"
        placeholder="Type names, or paste them from a register, a spreadsheet or an email"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        value={text}
        error={error}
        onChangeText={changeText}
        style={{ height }}
      />
      <View style={styles.note}>
        <Icon name="shield-checkmark-outline" size={18} color="primary" />
        <AppText variant="caption" color="textSecondary" style={styles.noteText}>
          Surnames are dropped and never saved.
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  input: { gap: spacing.sm },
  note: { flexDirection: 'row', alignItems: 'center', gap: spacing.inner, paddingHorizontal: spacing.xs },
  noteText: { flex: 1 },
});
