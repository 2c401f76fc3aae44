import type { Ref } from 'react';
import type { View } from 'react-native';

/** Returns a ref that names the enclosing modal, since react-native-actions-sheet passes no label to it. */
export function useDialogLabel(label: string): Ref<View> {
  return (view) => {
    if (view instanceof HTMLElement) view.closest('[aria-modal]')?.setAttribute('aria-label', label);
  };
}
