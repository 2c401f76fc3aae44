import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/common/IconButton';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { useDesignTokens } from '@/context/AppearanceContext';
import type { Size } from '@/domain/geometry';
import { useFullScreen } from '@/hooks/useFullScreen';
import { useKeepScreenAwake } from '@/hooks/useKeepScreenAwake';
import { radius } from '@/theme/radius';
import { CONTENT_WIDTHS, MIN_TARGET_SIZE, spacing } from '@/theme/spacing';

import { Stage } from './Stage';
import { useToolRoute } from './useToolRoute';

const SIDE_PANEL_WIDTH = 352;
/** A landscape window lower than this has no room for the settings under the stage. */
const MIN_STACKED_HEIGHT = 640;

interface ToolLayoutProps {
  subtitle?: string;
  /** A control before the full-screen button. */
  headerAction?: ReactNode;
  /** A dark screen, whose stage reaches the edges. */
  inverse?: boolean;
  keepsScreenAwake?: boolean;
  renderStage: (size: Size) => ReactNode;
  overlay?: ReactNode;
  /** What only the teacher needs. It is hidden in full screen, and stands beside the stage on a phone in landscape. */
  settings?: ReactNode;
  /** The main buttons, which full screen keeps. */
  actions: ReactNode;
}

export function ToolLayout({
  subtitle,
  headerAction,
  inverse,
  keepsScreenAwake = true,
  renderStage,
  overlay,
  settings,
  actions,
}: ToolLayoutProps): ReactNode {
  const { colors } = useDesignTokens();
  const { title, isFullScreen, setIsFullScreen } = useToolRoute();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  useFullScreen(isFocused && isFullScreen, () => setIsFullScreen(false));
  useKeepScreenAwake(isFocused && keepsScreenAwake);

  const hasSettings = Boolean(settings) && !isFullScreen;
  const hasSidePanel = hasSettings && width > height && height < MIN_STACKED_HEIGHT;
  const paddingLeft = Math.max(insets.left, spacing.md);
  const paddingRight = Math.max(insets.right, spacing.md);
  const paddingBottom = Math.max(insets.bottom, spacing.md);
  const stagePadding = hasSidePanel ? { paddingLeft, paddingBottom } : { paddingLeft, paddingRight };
  const panelShape = hasSidePanel
    ? [styles.sidePanel, { width: Math.min(SIDE_PANEL_WIDTH + paddingRight, width / 2) }]
    : [styles.bottomPanel, { paddingLeft }];
  const fullScreenButton = (
    <IconButton
      icon={isFullScreen ? 'contract-outline' : 'expand-outline'}
      label={isFullScreen ? 'Exit full screen' : 'Full screen'}
      color={inverse ? 'onInverseSurface' : 'text'}
      onPress={() => setIsFullScreen(!isFullScreen)}
      style={styles.fullScreenButton}
    />
  );

  return (
    <View
      style={[
        styles.fill,
        {
          paddingTop: Math.max(insets.top, spacing.sm),
          backgroundColor: colors[inverse ? 'inverseSurface' : 'background'],
        },
      ]}
    >
      {inverse && isFocused && <StatusBar style="light" />}
      {isFullScreen ? (
        <View role="heading" aria-level={1} aria-label={title} style={styles.fullScreenMargin} />
      ) : (
        <View style={[styles.header, { paddingLeft, paddingRight }]}>
          <ScreenHeader
            title={title}
            subtitle={subtitle}
            inverse={inverse}
            action={
              <>
                {headerAction}
                {fullScreenButton}
              </>
            }
          />
        </View>
      )}
      <View style={[styles.fill, hasSidePanel && styles.row]}>
        <View style={[styles.fill, !inverse && stagePadding]}>
          <Stage renderContent={renderStage} overlay={overlay} />
        </View>
        <View
          style={[
            panelShape,
            { paddingRight, paddingBottom },
            inverse && { backgroundColor: colors.inverseSurfaceDim },
          ]}
        >
          {hasSettings && (
            <ScrollView
              tabIndex={0}
              // Touches in a sheet among the settings pass through this view, which would spend the first on the keyboard.
              keyboardShouldPersistTaps="handled"
              style={styles.column}
              contentContainerStyle={styles.settings}
            >
              {settings}
            </ScrollView>
          )}
          <View style={[styles.column, styles.actions]}>
            {/* Balances the button at the other end, where there is room to centre the actions. */}
            {isFullScreen && width > CONTENT_WIDTHS.narrow && <View style={styles.balance} />}
            <View style={styles.fill}>{actions}</View>
            {isFullScreen && fullScreenButton}
          </View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  header: { paddingBottom: spacing.xs },
  fullScreenMargin: { height: spacing.sm },
  fullScreenButton: { marginRight: -spacing.sm },
  balance: { width: MIN_TARGET_SIZE - spacing.sm },
  bottomPanel: { maxHeight: '60%', gap: spacing.compact, paddingTop: spacing.compact },
  sidePanel: { gap: spacing.compact, paddingLeft: spacing.md, borderTopLeftRadius: radius.xl },
  column: { alignSelf: 'center', width: '100%', maxWidth: CONTENT_WIDTHS.narrow },
  settings: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
