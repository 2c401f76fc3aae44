import { useEffect, useEffectEvent } from 'react';

/** Puts the browser in full screen while `isActive` is true. Calls `onExit` when the user leaves it, as with Escape. */
export function useFullScreen(isActive: boolean, onExit?: () => void): void {
  const handleChange = useEffectEvent(() => {
    if (!document.fullscreenElement) onExit?.();
  });

  useEffect(() => {
    // Safari on iPhone has no Fullscreen API.
    if (!isActive || !document.fullscreenEnabled) return;
    const listener = (): void => handleChange();
    document.addEventListener('fullscreenchange', listener);
    // The browser refuses without a recent user gesture, as after a reload. The page then fills the window.
    const pendingRequest = document.documentElement.requestFullscreen().catch(console.warn);
    return () => {
      document.removeEventListener('fullscreenchange', listener);
      void pendingRequest.then(() => document.fullscreenElement && document.exitFullscreen());
    };
  }, [isActive]);
}
