import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import type { IconName } from '@/constants/icons';
import { useDesignTokens } from '@/context/AppearanceContext';
import { radius } from '@/theme/radius';
import { MIN_TARGET_SIZE, spacing } from '@/theme/spacing';
import { TYPOGRAPHY } from '@/theme/typography';

import { useHighlightColor } from '../common/useHighlightColor';
import { useToolRoute } from '../common/useToolRoute';

const MIN_WINDOW_HEIGHT_FOR_LARGE_BUTTONS = 700;

interface ClockControl {
  label: string;
  /** An icon, or text such as "+1" that is read before `label`. */
  face: { icon: IconName } | { text: string };
  disabled?: boolean;
  onPress: () => void;
}

interface ClockControlsProps {
  onReset: () => void;
  canReset: boolean;
  /** "Start", "Resume" or the like. */
  startLabel: string;
  isRunning: boolean;
  onToggle: () => void;
  extraControl: ClockControl;
}

function RoundButton({ label, face, disabled, onPress, primary }: ClockControl & { primary?: boolean }): ReactNode {
  const { colors } = useDesignTokens();
  const { isFullScreen } = useToolRoute();
  const highlightColor = useHighlightColor();
  const isCompact = useWindowDimensions().height < MIN_WINDOW_HEIGHT_FOR_LARGE_BUTTONS || isFullScreen;
  const rowHeight = isCompact ? 60 : 88;
  const size = primary ? rowHeight : Math.max(rowHeight * 0.73, MIN_TARGET_SIZE);
  const backgroundColor = primary ? highlightColor : colors.inverseSurfaceRaised;

  return (
    <Touchable
      aria-label={'text' in face ? `${face.text} ${label}` : label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, disabled && styles.disabled]}
    >
      <View
        style={[styles.circle, { width: size, height: size, marginVertical: (rowHeight - size) / 2, backgroundColor }]}
      >
        {'text' in face ? (
          <AppText color="onInverseSurface" fontSize={TYPOGRAPHY.title.fontSize}>
            {face.text}
          </AppText>
        ) : (
          <Icon name={face.icon} size={size * 0.44} color={primary ? 'inverseSurfaceDim' : 'onInverseSurface'} />
        )}
      </View>
      {!isFullScreen && (
        <AppText variant="caption" color="onInverseSurfaceSecondary" align="center">
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

export function ClockControls({
  onReset,
  canReset,
  startLabel,
  isRunning,
  onToggle,
  extraControl,
}: ClockControlsProps): ReactNode {
  return (
    <View style={styles.row}>
      <RoundButton label="Reset" face={{ icon: 'refresh' }} disabled={!canReset} onPress={onReset} />
      <RoundButton
        primary
        label={isRunning ? 'Pause' : startLabel}
        face={{ icon: isRunning ? 'pause' : 'play' }}
        onPress={onToggle}
      />
      <RoundButton {...extraControl} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center' },
  button: { flex: 1, maxWidth: 108, alignItems: 'center', gap: spacing.inner, borderRadius: radius.lg },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  disabled: { opacity: 0.45 },
});
