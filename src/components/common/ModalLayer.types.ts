import type { PropsWithChildren } from 'react';

export interface ModalLayerProps extends PropsWithChildren {
  /** Called for Escape and Android Back. */
  onRequestClose: () => void;
}
