import type { DisplayState } from '@/domain/types';

export type DisplayStudent = DisplayState['students'][number];

export interface DisplayEntry extends DisplayStudent {
  /** Identifies a student between two states, which carry no ids. */
  key: string;
}

const nicknameCollator = new Intl.Collator('en-GB', { sensitivity: 'base', numeric: true });

/** Returns `students` in alphabetical order, each with a unique key. */
export function buildEntries(students: DisplayStudent[]): DisplayEntry[] {
  const occurrenceCounts = new Map<string, number>();
  return [...students]
    .sort((first, second) => nicknameCollator.compare(first.nickname, second.nickname))
    .map((student) => {
      const identity = `${student.avatarId}:${student.nickname}`;
      const occurrence = (occurrenceCounts.get(identity) ?? 0) + 1;
      occurrenceCounts.set(identity, occurrence);
      return { ...student, key: `${occurrence}:${identity}` };
    });
}

/** Returns the points gained, by key. A lower total or a new student is no gain, so neither is animated. */
export function getPointGains(previousEntries: DisplayEntry[], entries: DisplayEntry[]): Map<string, number> {
  const previousPoints = new Map(previousEntries.map(({ key, earnedPoints }) => [key, earnedPoints]));
  const gains = new Map<string, number>();
  for (const { key, earnedPoints } of entries) {
    const gain = earnedPoints - (previousPoints.get(key) ?? earnedPoints);
    if (gain > 0) gains.set(key, gain);
  }
  return gains;
}
