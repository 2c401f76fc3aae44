import { cleanText } from './text';

/** Returns the key under which two names count as the same: it ignores case, spacing and the apostrophe's shape. */
export function getNameKey(name: string): string {
  return cleanText(name).toLowerCase().replace(/[‘’]/g, "'");
}

export function includesName(names: readonly string[], name: string): boolean {
  return names.map(getNameKey).includes(getNameKey(name));
}
