import { useRef, type Ref } from 'react';
import type { View } from 'react-native';

/**
 * Returns a ref for the content of a modal. It names the modal, which the sheet library cannot, takes the first
 * focus, which would otherwise go to the backdrop, and hides any modal underneath from screen readers.
 */
export function useModalContentRef(label: string): Ref<View> {
  const coveredModalsRef = useRef<Element[]>([]);

  return (view) => {
    // React Native Web ignores a ref's cleanup function, and calls the ref with null instead.
    coveredModalsRef.current.forEach((other) => other.toggleAttribute('inert', false));
    if (!(view instanceof HTMLElement)) return;
    const modal = view.closest('[aria-modal]');
    modal?.setAttribute('aria-label', label);
    coveredModalsRef.current = Array.from(document.querySelectorAll('[aria-modal]:not([inert])')).filter(
      (other) => modal?.compareDocumentPosition(other) === Node.DOCUMENT_POSITION_PRECEDING,
    );
    coveredModalsRef.current.forEach((other) => other.toggleAttribute('inert', true));
    view.tabIndex = -1;
    view.style.outline = 'none';
    // Deferred, so that the modal first records where to return the focus.
    requestAnimationFrame(() => {
      if (!view.contains(document.activeElement)) view.focus({ preventScroll: true });
    });
  };
}
