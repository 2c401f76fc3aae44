import { useNavigationState, useRoute } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useGoBack } from '@/hooks/useGoBack';
import { MIN_TARGET_SIZE, spacing } from '@/theme/spacing';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  /** `close` suits a form that is cancelled rather than left. */
  dismissal?: 'back' | 'close';
  action?: ReactNode;
  /** For a screen on `inverseSurface`. */
  inverse?: boolean;
}

export function ScreenHeader({ title, subtitle, dismissal = 'back', action, inverse }: ScreenHeaderProps): ReactNode {
  const goBack = useGoBack();
  const route = useRoute();
  // `canGoBack()` is stale in the render that restores a link after sign-in.
  const isFirstRoute = useNavigationState((state) => state.routes[0]?.key === route.key);
  const [actionWidth, setActionWidth] = useState(0);
  const color = inverse ? 'onInverseSurface' : 'text';

  return (
    <View style={styles.header}>
      {/* As wide as the action, which keeps the title centred. */}
      <View style={[styles.side, styles.start, { width: actionWidth }]}>
        {!isFirstRoute && (
          <IconButton
            icon={dismissal === 'back' ? 'chevron-back' : 'close'}
            label={dismissal === 'back' ? 'Back' : 'Close'}
            color={color}
            onPress={goBack}
            style={styles.dismissButton}
          />
        )}
      </View>
      <View style={styles.titles}>
        {title && (
          <AppText role="heading" aria-level={1} variant="label" color={color} align="center" numberOfLines={2}>
            {title}
          </AppText>
        )}
        {subtitle && (
          <AppText
            variant="caption"
            color={inverse ? 'onInverseSurfaceSecondary' : 'textSecondary'}
            align="center"
            numberOfLines={1}
          >
            {subtitle}
          </AppText>
        )}
      </View>
      <View onLayout={({ nativeEvent }) => setActionWidth(nativeEvent.layout.width)} style={[styles.side, styles.end]}>
        {action}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 48 },
  side: { flexDirection: 'row', alignItems: 'center', minWidth: MIN_TARGET_SIZE },
  start: { justifyContent: 'flex-start' },
  end: { justifyContent: 'flex-end' },
  dismissButton: { marginLeft: -spacing.compact },
  titles: { flex: 1 },
});
