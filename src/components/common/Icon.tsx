import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import type { IconName } from '@/constants/icons';
import { useDesignTokens } from '@/context/AppearanceContext';
import type { AccentName } from '@/theme/accents';
import type { ColorName } from '@/theme/colors';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Takes precedence over `color`. */
  accent?: AccentName;
}

/** Decorative: the enclosing control carries the label. */
export function Icon({ name, size = 24, color = 'text', accent }: IconProps): ReactNode {
  const { colors, accents } = useDesignTokens();
  return <Ionicons aria-hidden name={name} size={size} color={accent ? accents[accent].strong : colors[color]} />;
}
