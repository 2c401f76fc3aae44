/** Only a browser page can be reloaded or closed over a form. */
export function useUnloadWarning(_isActive: boolean): void {}
