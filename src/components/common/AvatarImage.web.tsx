import { Asset } from 'expo-asset';
import type { CSSProperties, ReactNode } from 'react';

import type { AvatarImageProps } from './AvatarImage';

/** Lays the image out and stacks it like a `View`. A long press reaches the enclosing control, not the image menu. */
const BASE_STYLE: CSSProperties = {
  position: 'relative',
  flexShrink: 0,
  boxSizing: 'border-box',
  borderStyle: 'solid',
  pointerEvents: 'none',
};

/** One element: expo-image takes three, and renders again after each load, which is slow for a board of 60. */
export function AvatarImage({ source, style }: AvatarImageProps): ReactNode {
  return <img alt="" src={Asset.fromModule(source).uri} style={{ ...BASE_STYLE, ...style }} />;
}
