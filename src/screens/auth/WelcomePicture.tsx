import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Brand } from '@/components/account/Brand';
import { Illustration } from '@/components/common/Illustration';
import { useDesignTokens } from '@/context/AppearanceContext';
import { radius } from '@/theme/radius';
import { CONTENT_WIDTHS, spacing } from '@/theme/spacing';

/** In a shorter window, the scene would push the fields out of sight. */
const SCENE_MIN_WINDOW_HEIGHT = 730;

export function WelcomePicture(): ReactNode {
  const { width, height } = useWindowDimensions();
  const { textScale } = useDesignTokens();

  return (
    <View style={styles.picture}>
      <Brand />
      {height >= SCENE_MIN_WINDOW_HEIGHT * Math.sqrt(textScale) && (
        <View style={width > CONTENT_WIDTHS.narrow ? styles.insetScene : styles.fullWidthScene}>
          <Illustration name="welcome" width="100%" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { gap: spacing.md },
  fullWidthScene: { marginHorizontal: -spacing.lg },
  insetScene: { borderRadius: radius.xl, overflow: 'hidden' },
});
