import type Ionicons from '@expo/vector-icons/Ionicons';

import type { AccentName } from '@/theme/accents';

export type IconName = keyof typeof Ionicons.glyphMap;

export interface CatalogueIcon {
  /** The value stored with a behaviour or a reward. */
  name: IconName;
  label: string;
  accent: AccentName;
}

const DEFAULT_ICON: CatalogueIcon = { name: 'star', label: 'Star', accent: 'orange' };

export const BEHAVIOUR_ICONS: CatalogueIcon[] = [
  { name: 'heart', label: 'Heart', accent: 'pink' },
  { name: 'ear', label: 'Ear', accent: 'blue' },
  { name: 'people', label: 'People', accent: 'teal' },
  { name: 'rocket', label: 'Rocket', accent: 'orange' },
  { name: 'bulb', label: 'Light bulb', accent: 'purple' },
  { name: 'sparkles', label: 'Sparkles', accent: 'green' },
  { name: 'gift', label: 'Gift', accent: 'pink' },
  { name: 'book', label: 'Book', accent: 'blue' },
  { name: 'happy', label: 'Smile', accent: 'teal' },
  { name: 'ribbon', label: 'Rosette', accent: 'orange' },
  { name: 'hand-left', label: 'Raised hand', accent: 'purple' },
  { name: 'leaf', label: 'Leaf', accent: 'green' },
  { name: 'chatbubbles', label: 'Speech bubbles', accent: 'pink' },
  { name: 'help-circle', label: 'Question mark', accent: 'blue' },
  { name: 'footsteps', label: 'Footsteps', accent: 'teal' },
  DEFAULT_ICON,
  { name: 'pencil', label: 'Pencil', accent: 'purple' },
  { name: 'walk', label: 'Walking', accent: 'green' },
  { name: 'musical-notes', label: 'Music', accent: 'pink' },
  { name: 'time', label: 'Clock', accent: 'blue' },
  { name: 'flask', label: 'Flask', accent: 'teal' },
  { name: 'trophy', label: 'Trophy', accent: 'orange' },
  { name: 'extension-puzzle', label: 'Puzzle piece', accent: 'purple' },
  { name: 'shield-checkmark', label: 'Shield', accent: 'green' },
];

export const REWARD_ICONS: CatalogueIcon[] = [
  { name: 'star-outline', label: 'Star', accent: 'orange' },
  { name: 'flag-outline', label: 'Flag', accent: 'blue' },
  { name: 'book-outline', label: 'Book', accent: 'pink' },
  { name: 'people-outline', label: 'Friends', accent: 'teal' },
  { name: 'color-palette-outline', label: 'Paints', accent: 'purple' },
  { name: 'footsteps-outline', label: 'Footsteps', accent: 'green' },
  { name: 'football-outline', label: 'Football', accent: 'orange' },
  { name: 'game-controller-outline', label: 'Game', accent: 'blue' },
  { name: 'gift-outline', label: 'Gift', accent: 'pink' },
  { name: 'musical-notes-outline', label: 'Music', accent: 'teal' },
  { name: 'ticket-outline', label: 'Ticket', accent: 'purple' },
  { name: 'sunny-outline', label: 'Sun', accent: 'green' },
];

const ICONS_BY_NAME = new Map<string, CatalogueIcon>(
  [...BEHAVIOUR_ICONS, ...REWARD_ICONS].map((icon) => [icon.name, icon]),
);

/** A name that this release does not know is drawn as a star. */
export function getCatalogueIcon(name: string): CatalogueIcon {
  return ICONS_BY_NAME.get(name) ?? DEFAULT_ICON;
}

/** Returns the first of `icons` that none of `entities` has, as the default for a new behaviour or reward. */
export function getUnusedIconName(icons: readonly CatalogueIcon[], entities: readonly { icon: string }[]): IconName {
  return (icons.find(({ name }) => entities.every(({ icon }) => icon !== name)) ?? icons[0] ?? DEFAULT_ICON).name;
}
