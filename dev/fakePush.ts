import type { Push } from '@/services/push/types';

export function createFakePush(): Push {
  return {};
}
