/** A phone app is installed whole, so only the web app needs a service worker to open offline. */
export function registerServiceWorker(): void {}
