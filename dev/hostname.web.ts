export function getDevHostname(): string {
  return window.location.hostname;
}
