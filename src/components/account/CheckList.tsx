import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { spacing } from '@/theme/spacing';

/** A centred block of ticked lines. */
export function CheckList({ items }: { items: string[] }): ReactNode {
  return (
    <View role="list" style={styles.list}>
      {items.map((item) => (
        <View key={item} role="listitem" style={styles.item}>
          <Icon name="checkmark-circle" size={20} color="primary" />
          <AppText style={styles.label}>{item}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { alignSelf: 'center', gap: spacing.sm, maxWidth: '100%' },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flexShrink: 1 },
});
