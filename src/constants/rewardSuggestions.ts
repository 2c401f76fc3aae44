import type { Reward } from '@/domain/types';

export type RewardTemplate = Pick<Reward, 'name' | 'cost' | 'icon'>;

/** Rewards that cost a school nothing and involve no food. */
export const REWARD_SUGGESTIONS: RewardTemplate[] = [
  { name: 'Sticker', cost: 5, icon: 'star-outline' },
  { name: 'Line leader', cost: 10, icon: 'flag-outline' },
  { name: 'Choose the story', cost: 15, icon: 'book-outline' },
  { name: 'Sit with a friend', cost: 20, icon: 'people-outline' },
  { name: 'Extra art time', cost: 25, icon: 'color-palette-outline' },
  { name: 'Slipper day', cost: 30, icon: 'footsteps-outline' },
  { name: 'Pick the music', cost: 35, icon: 'musical-notes-outline' },
  { name: 'Choose a class game', cost: 40, icon: 'game-controller-outline' },
  { name: 'Homework pass', cost: 50, icon: 'ticket-outline' },
];
