import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius } from '@/theme/radius';
import { shadows } from '@/theme/shadows';
import { CONTENT_WIDTHS, spacing } from '@/theme/spacing';

/** Floats a `Banner` over the header. It takes no space, so tiles never move under a finger. */
export function TopOverlay({ children }: PropsWithChildren): ReactNode {
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.overlay, { top: insets.top + spacing.sm }]}>
      <View style={styles.card}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  card: { width: '100%', maxWidth: CONTENT_WIDTHS.narrow, borderRadius: radius.md, boxShadow: shadows.floating },
});
