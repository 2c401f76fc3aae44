import type { Microphone } from './types';

export function createMicrophone(): Microphone {
  return {};
}
