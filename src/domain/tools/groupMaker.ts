import { clamp, uniq } from 'es-toolkit';

import { formatCount } from '../formatCount';
import { shuffleItems, type Random } from './random';

export const MIN_GROUPING_VALUE = 2;

export interface Grouping {
  mode: 'count' | 'size';
  value: number;
}

/** By size, no group exceeds `value`, unless that would leave a student alone: an odd class in pairs has one three. */
function getGroupCount(studentCount: number, { mode, value }: Grouping): number {
  if (mode === 'count') return Math.min(value, studentCount);
  return clamp(Math.ceil(studentCount / value), 1, Math.max(Math.floor(studentCount / 2), 1));
}

/** Splits `studentIds` into random groups whose sizes differ by at most one, the larger ones first. */
export function makeGroups(studentIds: readonly string[], grouping: Grouping, random: Random): string[][] {
  const length = getGroupCount(studentIds.length, grouping);
  const shuffledIds = shuffleItems(studentIds, random);
  return Array.from({ length }, (_, groupIndex) => shuffledIds.filter((_id, index) => index % length === groupIndex));
}

/** "8 groups of 3 or 4". */
export function describeGroupSizes(studentCount: number, grouping: Grouping): string {
  const groupCount = getGroupCount(studentCount, grouping);
  const sizes = uniq([Math.floor(studentCount / groupCount), Math.ceil(studentCount / groupCount)]);
  return `${formatCount(groupCount, 'group')} of ${sizes.join(' or ')}`;
}
