import { Image, type ImageStyle } from 'expo-image';
import type { ReactNode } from 'react';
import type { DimensionValue, StyleProp } from 'react-native';

import { ILLUSTRATIONS, type IllustrationName } from '@/constants/illustrations';

interface IllustrationProps {
  name: IllustrationName;
  width: DimensionValue;
  style?: StyleProp<ImageStyle>;
}

export function Illustration({ name, width, style }: IllustrationProps): ReactNode {
  const { source, aspectRatio } = ILLUSTRATIONS[name];
  return <Image source={source} accessibilityLabel="" contentFit="contain" style={[{ width, aspectRatio }, style]} />;
}
