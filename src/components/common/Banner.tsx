import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { useDesignTokens } from '@/context/AppearanceContext';
import { useVoiceOverAnnouncement } from '@/hooks/useVoiceOverAnnouncement';
import type { ColorName } from '@/theme/colors';
import { radius } from '@/theme/radius';
import { MIN_TARGET_SIZE, spacing } from '@/theme/spacing';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const TONES = {
  info: { fill: 'primaryContainer', content: 'primary' },
  warning: { fill: 'pointsContainer', content: 'onPointsContainer' },
  error: { fill: 'errorContainer', content: 'error' },
} satisfies Record<string, { fill: ColorName; content: ColorName }>;

interface BannerProps {
  tone?: keyof typeof TONES;
  icon: IconName;
  title: string;
  /** A line under the title. */
  message?: string;
  /** A caption at the end of the row. */
  detail?: string;
  action?: { label: string; onPress: () => void };
  /** Fills a parent of fixed height, and truncates text that would wrap. */
  singleLine?: boolean;
}

export function Banner({ tone = 'info', icon, title, message, detail, action, singleLine }: BannerProps): ReactNode {
  const { colors } = useDesignTokens();
  const { fill, content } = TONES[tone];
  useVoiceOverAnnouncement(tone === 'info' ? undefined : title);

  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, singleLine && styles.fill, { backgroundColor: colors[fill] }]}
    >
      <Icon name={icon} size={20} color={content} />
      <View style={singleLine ? styles.singleLineText : styles.text}>
        <AppText bold color={content} numberOfLines={singleLine ? 1 : undefined}>
          {title}
        </AppText>
        {message && (
          <AppText variant="caption" color={content}>
            {message}
          </AppText>
        )}
      </View>
      {detail && (
        <AppText
          variant="caption"
          color={content}
          align="right"
          numberOfLines={singleLine ? 2 : undefined}
          style={singleLine && styles.detail}
        >
          {detail}
        </AppText>
      )}
      {action && (
        <Touchable aria-label={action.label} onPress={action.onPress} style={styles.action}>
          <AppText bold color={content} style={tone !== 'info' && styles.underlined}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 48,
    paddingHorizontal: spacing.compact,
    borderRadius: radius.md,
  },
  text: { flex: 1, paddingVertical: spacing.sm },
  fill: { flex: 1 },
  singleLineText: { flexGrow: 1, flexShrink: 1 },
  // Gives up its width before the title does.
  detail: { flexShrink: 100, minWidth: MIN_TARGET_SIZE },
  action: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
  underlined: { textDecorationLine: 'underline' },
});
