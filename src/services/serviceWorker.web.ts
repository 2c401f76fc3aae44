/** Lets the web app open with no network. Browsers offer service workers only on HTTPS and localhost. */
export function registerServiceWorker(): void {
  window.addEventListener('load', () => void navigator.serviceWorker?.register('/service-worker.js'));
}
