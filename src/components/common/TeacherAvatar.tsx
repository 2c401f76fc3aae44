import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDesignTokens } from '@/context/AppearanceContext';
import { radius } from '@/theme/radius';

import { AppText } from './AppText';

interface TeacherAvatarProps {
  displayName: string;
  size?: number;
}

function getInitials(displayName: string): string {
  const firstLetters = displayName.split(' ').map(([firstLetter]) => firstLetter);
  return firstLetters.slice(0, 2).join('').toUpperCase();
}

export function TeacherAvatar({ displayName, size = 40 }: TeacherAvatarProps): ReactNode {
  const { colors } = useDesignTokens();

  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor: colors.primary }]}>
      <AppText bold color="onPrimary" fontSize={size * 0.38}>
        {getInitials(displayName)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
