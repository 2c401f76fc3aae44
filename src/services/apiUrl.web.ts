export function getApiUrl(): string {
  return window.location.origin;
}
