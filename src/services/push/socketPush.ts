import type { Push } from './types';

export function createSocketPush(): Push {
  return {};
}
