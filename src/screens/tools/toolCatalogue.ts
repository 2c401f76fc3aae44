import type { AccentName } from '@/theme/accents';

/** Keyed by route name, in the order of the cards. */
export const TOOLS = {
  Timer: { title: 'Timer', tagline: 'Count down', accent: 'green' },
  Stopwatch: { title: 'Stopwatch', tagline: 'Beat your best', accent: 'blue' },
  NoiseMeter: { title: 'Noise meter', tagline: 'Don’t wake the fox', accent: 'purple' },
  NamePicker: { title: 'Name picker', tagline: 'Everyone gets a turn', accent: 'orange' },
  GroupMaker: { title: 'Group maker', tagline: 'Mix the class', accent: 'teal' },
  Directions: { title: 'Directions', tagline: 'Show the steps', accent: 'green' },
  RewardPicker: { title: 'Reward picker', tagline: 'Spin for a treat', accent: 'pink' },
  GamePicker: { title: 'Game picker', tagline: 'Spin for a game', accent: 'blue' },
} satisfies Record<string, { title: string; tagline: string; accent: AccentName }>;

export type ToolName = keyof typeof TOOLS;

export const TOOL_NAMES = Object.keys(TOOLS).filter((name): name is ToolName => name in TOOLS);
