import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useVoiceOverAnnouncement } from '@/hooks/useVoiceOverAnnouncement';
import { spacing } from '@/theme/spacing';

import { AppText } from './AppText';
import { Icon } from './Icon';

export function FieldError({ message }: { message: string }): ReactNode {
  useVoiceOverAnnouncement(message);

  return (
    <View accessible role="alert" aria-live="polite" style={styles.row}>
      <Icon name="alert-circle-outline" size={18} color="error" />
      <AppText bold variant="caption" color="error" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.inner },
  message: { flex: 1 },
});
