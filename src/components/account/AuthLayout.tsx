import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { useSession } from '@/hooks/useSession';
import { CONTENT_WIDTHS, spacing } from '@/theme/spacing';

import { BrandPanel } from './BrandPanel';

const SPLIT_LAYOUT_MIN_WIDTH = 2 * CONTENT_WIDTHS.narrow;
const CENTRED_LAYOUT_MIN_HEIGHT = 960;
/** On a phone in landscape, a pinned button would leave no room for the focused field. */
const PINNED_ACTION_MIN_HEIGHT = 560;

interface AuthLayoutProps extends PropsWithChildren {
  title: string;
  message?: string;
  /** Shown above the title, unless the keyboard or the brand panel takes its place. */
  picture?: ReactNode;
  header?: ReactNode;
  /** The main button, which stays above the keyboard. */
  action: ReactNode;
  /** Shown under `action` while the keyboard is closed. */
  secondaryAction?: ReactNode;
}

/** The frame of the screens that lead into the app. A wide window gets the brand panel beside the form. */
export function AuthLayout({
  title,
  message,
  picture,
  header = <ScreenHeader />,
  action,
  secondaryAction,
  children,
}: AuthLayoutProps): ReactNode {
  const { width, height } = useWindowDimensions();
  const isKeyboardVisible = useIsKeyboardVisible();
  const hasBrandPanel = useSession().status === 'signedOut' && width >= SPLIT_LAYOUT_MIN_WIDTH;
  const isCentred = width >= SPLIT_LAYOUT_MIN_WIDTH || height >= CENTRED_LAYOUT_MIN_HEIGHT;
  const isActionPinned = isKeyboardVisible && height >= PINNED_ACTION_MIN_HEIGHT;

  return (
    <View style={styles.row}>
      {hasBrandPanel && <BrandPanel />}
      <Screen
        width="narrow"
        header={header}
        footer={isActionPinned && <View style={[styles.actions, styles.footer]}>{action}</View>}
        contentStyle={[styles.content, isCentred && styles.centred]}
      >
        {!hasBrandPanel && !isKeyboardVisible && picture}
        <View style={styles.titles}>
          <AppText role="heading" aria-level={1} variant="headline">
            {title}
          </AppText>
          {message && <AppText color="textSecondary">{message}</AppText>}
        </View>
        {children}
        {!isActionPinned && (
          <View style={[styles.actions, !isCentred && styles.bottomAligned]}>
            {action}
            {secondaryAction}
          </View>
        )}
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  content: { paddingHorizontal: spacing.lg },
  centred: { justifyContent: 'center', paddingBottom: spacing.xxl },
  titles: { gap: spacing.xs },
  actions: { gap: spacing.sm, paddingTop: spacing.xs },
  footer: { paddingHorizontal: spacing.sm },
  bottomAligned: { marginTop: 'auto' },
});
