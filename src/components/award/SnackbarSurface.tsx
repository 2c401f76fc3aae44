import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDesignTokens } from '@/context/AppearanceContext';
import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';

const BASE_HEIGHT = 52;

/** The height does not depend on the message, so that the snackbar never grows over a tile. */
export function useSnackbarHeight(): number {
  return Math.ceil(BASE_HEIGHT * Math.max(1, useDesignTokens().textScale));
}

interface SnackbarSurfaceProps extends PropsWithChildren {
  /** Squares the bottom corners, to sit on a bar. */
  docked?: boolean;
}

export function SnackbarSurface({ docked, children }: SnackbarSurfaceProps): ReactNode {
  const { colors } = useDesignTokens();
  const height = useSnackbarHeight();

  return (
    <View style={[styles.surface, docked && styles.docked, { height, backgroundColor: colors.inverseSurface }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.lg,
  },
  docked: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
