import type { ReactNode } from 'react';
import { Modal } from 'react-native';

import type { ModalLayerProps } from './ModalLayer.types';

/** A transparent layer over the whole window, sheets included, that holds the focus. */
export function ModalLayer({ onRequestClose, children }: ModalLayerProps): ReactNode {
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onRequestClose}>
      {children}
    </Modal>
  );
}
