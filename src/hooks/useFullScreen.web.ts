import { useEffect } from 'react';

/** Puts the browser in full screen while `isActive` is true. The user can still leave it with Escape. */
export function useFullScreen(isActive: boolean): void {
  useEffect(() => {
    // Safari on iPhone has no Fullscreen API.
    if (!isActive || !document.fullscreenEnabled) return;
    // The browser refuses without a recent user gesture, as after a reload. The page then fills the window.
    const pendingRequest = document.documentElement.requestFullscreen().catch(console.warn);
    return () => void pendingRequest.then(() => document.fullscreenElement && document.exitFullscreen());
  }, [isActive]);
}
