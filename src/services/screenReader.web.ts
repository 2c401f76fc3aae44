const MESSAGE_LIFETIME_MS = 5000;

// React Native Web's announceForAccessibility does nothing. A live region must exist before its first message.
const liveRegion = document.body.appendChild(document.createElement('div'));
liveRegion.setAttribute('role', 'log');
liveRegion.setAttribute('aria-live', 'polite');
liveRegion.style.cssText = 'position:fixed;top:0;width:1px;height:1px;overflow:hidden;clip-path:inset(50%)';

export function announceMessage(message: string): void {
  // A new element each time, so that a repeated message is announced again.
  const paragraph = liveRegion.appendChild(document.createElement('p'));
  paragraph.textContent = message;
  setTimeout(() => paragraph.remove(), MESSAGE_LIFETIME_MS);
}
