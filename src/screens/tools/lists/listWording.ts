import type { ToolListKind } from '@/domain/types';

export const LIST_WORDING: Record<ToolListKind, { itemName: string; example: string }> = {
  reward: { itemName: 'reward', example: 'Five minutes of music' },
  game: { itemName: 'game', example: 'Sleeping lions' },
  directions: { itemName: 'step', example: 'Write the date and the title' },
};
