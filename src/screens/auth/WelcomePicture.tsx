import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Brand } from '@/components/account/Brand';
import { Illustration } from '@/components/common/Illustration';
import { useHasRoomForPicture } from '@/hooks/useHasRoomForPicture';
import { radius } from '@/theme/radius';
import { CONTENT_WIDTHS, spacing } from '@/theme/spacing';

export function WelcomePicture(): ReactNode {
  const { width } = useWindowDimensions();
  const hasRoomForPicture = useHasRoomForPicture();

  return (
    <View style={styles.picture}>
      <Brand />
      {hasRoomForPicture && (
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
