import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button, type ButtonProps } from '@/components/common/Button';
import { spacing } from '@/theme/spacing';

/** A short text followed by a link, such as "New here? Try it free". */
export function LinkPrompt({ prompt, ...buttonProps }: ButtonProps & { prompt: string }): ReactNode {
  return (
    <View style={styles.row}>
      <AppText color="textSecondary">{prompt}</AppText>
      <Button variant="link" {...buttonProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
  },
});
