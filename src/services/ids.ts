import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

/** Returns a random UUID. `crypto.randomUUID` is missing on Hermes and on plain-HTTP pages. */
export function createId(): string {
  return v4({ random: getRandomValues(new Uint8Array(16)) });
}
