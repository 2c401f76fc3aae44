import type { Ref } from 'react';
import type { View } from 'react-native';

/**
 * Returns a ref for the content of a modal. It names the modal, which the sheet library cannot, takes the first
 * focus, which would otherwise go to the backdrop, and hides any modal underneath from screen readers.
 */
export function useModalContentRef(label: string): Ref<View> {
  return (view) => {
    if (!(view instanceof HTMLElement)) return undefined;
    const modal = view.closest('[aria-modal]');
    modal?.setAttribute('aria-label', label);
    const coveredModals = Array.from(document.querySelectorAll('[aria-modal]:not([inert])')).filter(
      (other) => modal?.compareDocumentPosition(other) === Node.DOCUMENT_POSITION_PRECEDING,
    );
    coveredModals.forEach((other) => other.toggleAttribute('inert', true));
    view.tabIndex = -1;
    view.style.outline = 'none';
    // Deferred, so that the modal first records where to return the focus.
    requestAnimationFrame(() => {
      if (!view.contains(document.activeElement)) view.focus({ preventScroll: true });
    });
    return () => coveredModals.forEach((other) => other.toggleAttribute('inert', false));
  };
}
