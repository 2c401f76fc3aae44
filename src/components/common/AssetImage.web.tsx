import { Asset } from 'expo-asset';
import type { CSSProperties, ReactNode } from 'react';

import type { AssetImageProps } from './AssetImage';

/** Lays the image out and stacks it like a `View`. A long press reaches the enclosing control, not the image menu. */
const BASE_STYLE: CSSProperties = {
  position: 'relative',
  flexShrink: 0,
  boxSizing: 'border-box',
  borderStyle: 'solid',
  borderWidth: 0,
  objectFit: 'contain',
  pointerEvents: 'none',
};

/** One element: expo-image takes three, and renders again after each load, which is slow for a board of 60. */
export function AssetImage({ source, style }: AssetImageProps): ReactNode {
  return <img alt="" src={Asset.fromModule(source).uri} style={{ ...BASE_STYLE, ...style }} />;
}
