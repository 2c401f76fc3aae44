import { CONFETTI_COLORS } from '@/theme/effects';

import { createElement, getElement } from './elements';
import { getPillElement } from './render';

const HIGHLIGHT_DURATION_MS = 2500;
const PARTICLE_DURATION_MS = 1300;
const PARTICLE_COUNT = 12;
const LEAF_COLORS = CONFETTI_COLORS.leaves;
/** An award to more students than this only highlights them, so that the lesson stays visible. */
const MAX_BURST_COUNT = 6;

const highlightTimeoutIds = new WeakMap<HTMLElement, number>();

function highlightPill(pill: HTMLElement): void {
  window.clearTimeout(highlightTimeoutIds.get(pill));
  pill.classList.add('awarded');
  const timeoutId = window.setTimeout(() => pill.classList.remove('awarded'), HIGHLIGHT_DURATION_MS);
  highlightTimeoutIds.set(pill, timeoutId);
}

/** Moves `element` from the centre of `origin` by `offset` pixels, then removes it. */
function launchEffect(element: HTMLElement, origin: DOMRect, offset: { x: number; y: number; turns: number }): void {
  element.style.left = `${origin.left + origin.width / 2}px`;
  element.style.top = `${origin.top + origin.height / 2}px`;
  getElement('effects').append(element);
  const transform = `translate(-50%, -50%) translate(${offset.x}px, ${offset.y}px) rotate(${offset.turns}turn)`;
  const animation = element.animate(
    [
      { transform: 'translate(-50%, -50%) scale(0.3)', opacity: 1, easing: 'cubic-bezier(0.2, 0.9, 0.3, 1)' },
      { transform, opacity: 1, offset: 0.8 },
      { transform, opacity: 0 },
    ],
    PARTICLE_DURATION_MS,
  );
  animation.onfinish = () => element.remove();
}

function launchBurst(pill: HTMLElement, gain: number): void {
  const origin = pill.getBoundingClientRect();
  for (let index = 0; index < PARTICLE_COUNT; index += 1) {
    const isLeaf = index % 2 === 1;
    const particle = createElement('span', isLeaf ? 'leaf' : 'star');
    if (isLeaf) particle.style.background = LEAF_COLORS[((index - 1) / 2) % LEAF_COLORS.length] ?? '';
    const angle = (Math.PI * (index + 0.5)) / PARTICLE_COUNT;
    const distance = origin.height * (2.1 + Math.random());
    launchEffect(particle, origin, {
      x: Math.cos(angle) * distance,
      y: -Math.sin(angle) * distance,
      turns: Math.random() - 0.5,
    });
  }
  // In a strip there is no room above the pill, so the label stays on it.
  const rise = Math.min(origin.height * 1.15, origin.top);
  launchEffect(createElement('span', 'gain', `+${gain}`), origin, { x: 0, y: -rise, turns: -0.02 });
}

/** `gains` maps the key of each awarded student to the points gained. */
export function celebrateGains(gains: Map<string, number>): void {
  const hasBursts = gains.size <= MAX_BURST_COUNT && !matchMedia('(prefers-reduced-motion: reduce)').matches;
  for (const [key, gain] of gains) {
    const pill = getPillElement(key);
    if (!pill) continue;
    highlightPill(pill);
    if (hasBursts) launchBurst(pill, gain);
  }
}
