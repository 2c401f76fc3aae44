import { sumBy } from 'es-toolkit';

import { parseAvatarId } from '@/domain/avatars';
import { computeDisplayLayout, PILL_PROPORTIONS } from '@/domain/displayLayout';
import { AVATAR_BACKGROUNDS } from '@/theme/colors';

import { createElement, getElement } from './elements';
import type { DisplayEntry } from './entries';
import { measureStudentText } from './measureText';

interface Pill {
  element: HTMLElement;
  pointsElement: HTMLElement;
}

let pillsByKey = new Map<string, Pill>();

function createPill({ nickname, avatarId }: DisplayEntry): Pill {
  const { creature, colourIndex } = parseAvatarId(avatarId);
  const avatar = Object.assign(createElement('img', 'avatar'), { src: `/display-page/${creature}.svg`, alt: '' });
  avatar.style.background = AVATAR_BACKGROUNDS[colourIndex] ?? '';
  const pointsElement = createElement('span', 'points');
  const element = createElement('li', 'pill');
  element.append(avatar, createElement('bdi', 'nickname', nickname), pointsElement);
  return { element, pointsElement };
}

export function getPillElement(key: string): HTMLElement | undefined {
  return pillsByKey.get(key)?.element;
}

export function renderEntries(entries: DisplayEntry[]): void {
  const frame = { width: window.innerWidth, height: window.innerHeight };
  const { pillHeight, pills, hasClassTotal } = computeDisplayLayout(frame, entries.map(measureStudentText));
  document.body.style.setProperty('--pill-height', `${pillHeight}px`);
  document.body.style.setProperty('--font-size', `${pillHeight * PILL_PROPORTIONS.fontSize}px`);

  // Elements are reused, so that avatars do not flicker and a highlight survives the next update.
  pillsByKey = new Map(
    entries.map((entry, index) => {
      const pill = pillsByKey.get(entry.key) ?? createPill(entry);
      pill.pointsElement.textContent = String(entry.earnedPoints);
      for (const [property, pixels] of Object.entries(pills[index] ?? {})) {
        pill.element.style.setProperty(property, `${pixels}px`);
      }
      return [entry.key, pill];
    }),
  );
  getElement('students').replaceChildren(...Array.from(pillsByKey.values(), (pill) => pill.element));
  getElement('class-total').hidden = !hasClassTotal;
  getElement('class-points').textContent = String(sumBy(entries, (entry) => entry.earnedPoints));
}

export function renderOpacity(percentage: number): void {
  document.body.style.setProperty('--opacity', String(percentage / 100));
}

export function renderStatus(message: string): void {
  const element = getElement('status');
  // A screen reader announces every write to a live region.
  if (element.textContent !== message) element.textContent = message;
}
