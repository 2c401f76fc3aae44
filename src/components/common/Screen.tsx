import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useState, type PropsWithChildren, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDesignTokens } from '@/context/AppearanceContext';
import { usePagePadding } from '@/hooks/useContentWidth';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import type { ColorName } from '@/theme/colors';
import { CONTENT_WIDTHS, spacing, type ContentWidth } from '@/theme/spacing';

interface ScreenProps extends PropsWithChildren {
  /** A `ScreenHeader` or a `TabHeader`. */
  header?: ReactNode;
  /** The main buttons, which stay above the keyboard and the home indicator. */
  footer?: ReactNode;
  width?: ContentWidth;
  /** False for content that scrolls by itself or fits the screen. */
  scrollable?: boolean;
  scrollRef?: Ref<ScrollView>;
  background?: ColorName;
  contentStyle?: StyleProp<ViewStyle>;
}

/** The frame of a screen: safe areas, keyboard avoidance, page padding and a limit on the width. */
export function Screen({
  header,
  footer,
  width = 'regular',
  scrollable = true,
  scrollRef,
  background = 'background',
  contentStyle,
  children,
}: ScreenProps): ReactNode {
  const { colors } = useDesignTokens();
  const insets = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);
  const isWideLayout = useIsWideLayout();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined && !isWideLayout;
  const bottomPadding = hasTabBar ? spacing.md : Math.max(insets.bottom, spacing.md);
  const column = [styles.column, { maxWidth: CONTENT_WIDTHS[width], paddingHorizontal: usePagePadding() }];
  const content = [column, styles.content, { paddingBottom: footer ? spacing.md : bottomPadding }];

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home indicator, so the footer needs no room for it.
      keyboardVerticalOffset={footer ? spacing.sm - bottomPadding : 0}
      style={[
        styles.fill,
        { backgroundColor: colors[background], paddingLeft: insets.left, paddingRight: insets.right },
        { paddingTop: Math.max(insets.top, isWideLayout ? spacing.md : spacing.sm) },
      ]}
    >
      {header && (
        <View style={[styles.header, isScrolled && { borderBottomColor: colors.border }]}>
          <View style={column}>{header}</View>
        </View>
      )}
      {scrollable ? (
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          scrollEventThrottle={16}
          onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
          keyboardShouldPersistTaps="handled"
          style={styles.scrollView}
          contentContainerStyle={[content, contentStyle]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[content, styles.fill, contentStyle]}>{children}</View>
      )}
      {footer && <View style={[column, styles.footer, { paddingBottom: bottomPadding }]}>{footer}</View>}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { borderBottomWidth: 1, borderBottomColor: 'transparent' },
  scrollView: { outlineOffset: -2 },
  column: { width: '100%', alignSelf: 'center' },
  content: { flexGrow: 1, gap: spacing.md, paddingTop: spacing.sm },
  footer: { gap: spacing.sm, paddingTop: spacing.sm },
});
