import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Wordmark } from '@/components/common/Wordmark';
import { spacing } from '@/theme/spacing';

export function Brand(): ReactNode {
  return (
    <View style={styles.brand}>
      <Wordmark large />
      <AppText color="textSecondary" align="center">
        Notice the good in every child
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: spacing.xs },
});
