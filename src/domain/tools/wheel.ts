import { pickIndex, type Random } from './random';

// Angles are in degrees, clockwise from the pointer at the top. Before any rotation, the centre of
// segment `index` lies at `index` times the segment angle.

export const MIN_WHEEL_ITEM_COUNT = 2;

const FULL_TURN = 360;
const TURNS_PER_SPIN = 5;
/** The part of a segment in which the pointer may stop, so that it never rests near a boundary. */
const STOPPING_FRACTION = 0.6;

export interface Spin {
  winnerIndex: number;
  finalRotation: number;
}

export function getSegmentAngle(itemCount: number): number {
  return FULL_TURN / itemCount;
}

/** Chooses the winner uniformly, then a rotation several turns past `rotation` that puts it under the pointer. */
export function planSpin(rotation: number, itemCount: number, random: Random): Spin {
  const winnerIndex = pickIndex(itemCount, random);
  const stoppingAngle = (winnerIndex + (random() - 0.5) * STOPPING_FRACTION) * getSegmentAngle(itemCount);
  const turnCount = Math.ceil((rotation + stoppingAngle) / FULL_TURN) + TURNS_PER_SPIN;
  return { winnerIndex, finalRotation: turnCount * FULL_TURN - stoppingAngle };
}
