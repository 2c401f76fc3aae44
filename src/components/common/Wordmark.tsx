import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/spacing';

import { AppText } from './AppText';
import { Illustration } from './Illustration';

export function Wordmark({ large }: { large?: boolean }): ReactNode {
  return (
    <View style={styles.row}>
      <Illustration name="logo" width={large ? 46 : 36} />
      <AppText variant={large ? 'display' : 'title'} color="primary" maxFontSizeMultiplier={1}>
        Tallywood
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
