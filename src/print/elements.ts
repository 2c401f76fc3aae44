import Ionicons from '@expo/vector-icons/Ionicons';

import type { IconName } from '@/constants/icons';
import { parseAvatarId } from '@/domain/avatars';
import { AVATAR_BACKGROUNDS } from '@/theme/colors';

import type { ImageName } from './assets';
import { html, type Html } from './html';

/** Refers to a symbol that `buildDocument` defines, so that each image is inlined once and stays a vector. */
export function renderImage(name: ImageName): Html {
  return html`<svg class="image ${name}" aria-hidden="true"><use href="#${name}" /></svg>`;
}

export function renderAvatar(avatarId: string, size: number): Html {
  const { creature, colourIndex } = parseAvatarId(avatarId);
  const style = `width: ${size}px; height: ${size}px; background: ${AVATAR_BACKGROUNDS[colourIndex]}`;
  return html`<div class="avatar" style="${style}">${renderImage(creature)}</div>`;
}

export function renderIcon(name: IconName, color: string): Html {
  const glyph = String.fromCodePoint(Number(Ionicons.glyphMap[name]));
  return html`<span class="icon" style="color: ${color}" aria-hidden="true">${glyph}</span>`;
}
