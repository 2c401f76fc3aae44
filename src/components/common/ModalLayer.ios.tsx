import { useLayoutEffect, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import type { ModalLayerProps } from './ModalLayer.types';

/**
 * A `Modal` is a presented view controller, and UIKit allows one per presenter: it would not appear while an unrelated
 * sheet is open, and closing it together with its parent sheet can leave that sheet's controller blocking every touch.
 */
export function ModalLayer({ children }: ModalLayerProps): ReactNode {
  // The keyboard has a window of its own, which would cover the overlay.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  return <FullWindowOverlay>{children}</FullWindowOverlay>;
}
