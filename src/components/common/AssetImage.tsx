import { Image } from 'expo-image';
import type { ReactNode } from 'react';

export interface AssetImageProps {
  source: number;
  /** Only properties that mean the same in React Native and in CSS. */
  style: {
    width: number | '100%';
    height: number | '100%';
    position?: 'absolute';
    borderRadius?: number;
    borderWidth?: number;
    borderColor?: string;
    backgroundColor?: string;
    opacity?: number;
  };
}

/** A decorative image from the app's bundle. */
export function AssetImage({ source, style }: AssetImageProps): ReactNode {
  return <Image source={source} accessibilityLabel="" contentFit="contain" cachePolicy="memory" style={style} />;
}
