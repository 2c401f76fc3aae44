import type { KeyboardEvent } from 'react';

/** react-native-web presses only a button with Space, but it is also the standard key of these roles. */
const SELECTOR = '[role="checkbox"], [role="radio"], [role="switch"], [role="tab"]';

export const SPACE_KEY_PROPS = {
  onKeyDown(event: KeyboardEvent<HTMLElement>): void {
    if (event.key !== ' ' || event.target !== event.currentTarget || !event.currentTarget.matches(SELECTOR)) return;
    event.preventDefault();
    if (!event.repeat) event.currentTarget.click();
  },
};
