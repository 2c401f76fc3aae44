import { Image } from 'expo-image';
import type { ReactNode } from 'react';

export interface AvatarImageProps {
  source: number;
  /** Only properties that mean the same in React Native and in CSS. */
  style: Record<'width' | 'height' | 'borderRadius' | 'borderWidth' | 'opacity', number> &
    Record<'backgroundColor' | 'borderColor', string | undefined>;
}

export function AvatarImage({ source, style }: AvatarImageProps): ReactNode {
  return <Image source={source} accessibilityLabel="" cachePolicy="memory" style={style} />;
}
