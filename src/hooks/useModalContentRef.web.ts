import type { Ref } from 'react';
import type { View } from 'react-native';

/**
 * Returns a ref for the content of a modal. It names the modal, which the sheet library cannot, and takes the first
 * focus, which would otherwise go to the backdrop.
 */
export function useModalContentRef(label: string): Ref<View> {
  return (view) => {
    if (!(view instanceof HTMLElement)) return;
    view.closest('[aria-modal]')?.setAttribute('aria-label', label);
    view.tabIndex = -1;
    view.style.outline = 'none';
    // Deferred, so that the modal first records where to return the focus.
    requestAnimationFrame(() => {
      if (!view.contains(document.activeElement)) view.focus({ preventScroll: true });
    });
  };
}
