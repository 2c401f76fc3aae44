import { useLayoutEffect, useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import ActionSheet, { ScrollView, type ActionSheetRef } from 'react-native-actions-sheet';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DOUBLE_TAP_INTERVAL_MS } from '@/constants/gestures';
import { useDesignTokens } from '@/context/AppearanceContext';
import { useModalContentRef } from '@/hooks/useModalContentRef';
import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

export const SHEET_MAX_WIDTH = 560;
/** Of the window's height. A spring starts from rest, so the sheet's top edge starts inside the window. */
const INITIAL_OFFSET_FRACTION = 0.92;
/** Critically damped. The library's own spring takes several frames to bring the sheet into view. */
const OPENING_SPRING = { mass: 1, stiffness: 784, damping: 56, overshootClamping: true };

interface SheetProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** Replaces the title row. */
  header?: ReactNode;
  footer?: ReactNode;
  /** False when `children` is a list from react-native-actions-sheet, which then gets the full height. */
  scrollable?: boolean;
  /** Return false to keep the sheet open, for example to ask about unsaved text. */
  canClose?: () => boolean;
  onClose: () => void;
}

/**
 * A bottom sheet that is open while it is mounted. Unmounting removes it at once, so no animation delays the
 * next tap. iOS presents one modal per parent: render a sheet that opens over another among its `children`.
 */
export function Sheet({
  title,
  subtitle,
  header,
  footer,
  scrollable = true,
  canClose = () => true,
  onClose,
  children,
}: SheetProps): ReactNode {
  const { colors, reducedMotion } = useDesignTokens();
  const sheetRef = useRef<ActionSheetRef>(null);
  const contentRef = useModalContentRef(title);
  const insets = useSafeAreaInsets();
  const [frame, setFrame] = useState({ height: useWindowDimensions().height, resizeCount: 0 });
  const [openingTime] = useState(() => performance.now());
  const maxHeight = frame.height - insets.top - insets.bottom - spacing.xxl;

  const trackFrameHeight = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    if (layout.height !== frame.height) setFrame({ height: layout.height, resizeCount: frame.resizeCount + 1 });
  };

  const requestClose = (): void => {
    if (canClose()) sheetRef.current?.hide();
  };

  // The second tap of a double tap on the sheet's opener lands on the backdrop.
  const pressBackdrop = (): void => {
    if (performance.now() - openingTime > DOUBLE_TAP_INTERVAL_MS) requestClose();
  };

  useLayoutEffect(() => sheetRef.current?.show(), []);

  return (
    <ActionSheet
      ref={sheetRef}
      gestureEnabled
      animated={!reducedMotion}
      initialTranslateFactor={INITIAL_OFFSET_FRACTION}
      openAnimationConfig={OPENING_SPRING}
      drawUnderStatusBar={false}
      overlayColor={colors.scrim}
      defaultOverlayOpacity={1}
      backdropProps={{ 'aria-hidden': true, tabIndex: -1, onPress: pressBackdrop }}
      containerStyle={{ ...styles.sheet, backgroundColor: colors.background }}
      indicatorStyle={[styles.handle, { backgroundColor: colors.outline }]}
      ExtraOverlayComponent={<View onLayout={trackFrameHeight} style={styles.frame} />}
      onRequestClose={canClose}
      onClose={onClose}
    >
      <View
        ref={contentRef}
        onAccessibilityEscape={() => canClose() && onClose()}
        style={[styles.body, scrollable ? { maxHeight } : { height: maxHeight }]}
      >
        <View style={styles.header}>
          {header ?? (
            <>
              <View style={styles.titles}>
                <AppText role="heading" aria-level={1} variant="title">
                  {title}
                </AppText>
                {subtitle && (
                  <AppText variant="caption" color="textSecondary">
                    {subtitle}
                  </AppText>
                )}
              </View>
              <IconButton icon="close" label="Close" fill="surfaceMuted" onPress={requestClose} />
            </>
          )}
        </View>
        {scrollable ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
      {/* The library moves the sheet only when its content changes size, so each rotation changes it by a pixel. */}
      <View style={{ height: frame.resizeCount % 2 }} />
    </ActionSheet>
  );
}

const styles = StyleSheet.create({
  sheet: { maxWidth: SHEET_MAX_WIDTH, borderTopLeftRadius: radius.xl, borderTopRightRadius: radius.xl },
  handle: { width: 36, height: 4, marginTop: spacing.sm, opacity: 0.5 },
  frame: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  body: { flexShrink: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  titles: { flex: 1 },
  content: { gap: spacing.md, padding: spacing.md, paddingTop: spacing.xs },
  footer: { gap: spacing.sm, padding: spacing.md, paddingTop: spacing.sm },
});
