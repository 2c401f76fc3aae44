import { uniqBy } from 'es-toolkit';

import { RECENT_ENTRY_COUNT } from '@/constants/limits';

import { getLocalDay, type LocalDay } from './localDay';
import type { AwardBatch, Classroom, HistoryEntry, HistoryPage, OperationInput, Redemption } from './types';

interface HistorySources {
  classroom: Classroom;
  /** The server's pages, newest first. */
  pages: HistoryPage[];
  /** Operations that `pages` may not reflect yet. */
  operations: OperationInput[];
  studentId?: string;
}

export interface HistoryDay {
  localDate: string;
  entries: HistoryEntry[];
}

export function getEntryId(entry: HistoryEntry): string {
  return entry.type === 'batch' ? entry.batch.id : entry.redemption.id;
}

/** Returns milliseconds since the epoch. */
export function getEntryTime(entry: HistoryEntry): number {
  return Date.parse(entry.type === 'batch' ? entry.batch.awardedAt : entry.redemption.createdAt);
}

function toEntries(batches: AwardBatch[], redemptions: Redemption[]): HistoryEntry[] {
  return [
    ...redemptions.map((redemption): HistoryEntry => ({ type: 'redemption', redemption })),
    ...batches.map((batch): HistoryEntry => ({ type: 'batch', batch })),
  ];
}

function sortNewestFirst(entries: HistoryEntry[]): HistoryEntry[] {
  return entries
    .map((entry) => ({ entry, time: getEntryTime(entry) }))
    .sort((first, second) => second.time - first.time)
    .map(({ entry }) => entry);
}

/** Returns the newest `count` entries of the snapshot. `count` is at most `RECENT_ENTRY_COUNT`. */
export function getLatestEntries({ recentBatches, recentRedemptions }: Classroom, count: number): HistoryEntry[] {
  return sortNewestFirst(toEntries(recentBatches.slice(0, count), recentRedemptions.slice(0, count))).slice(0, count);
}

/** Returns the time from which the snapshot lacks no entry: -Infinity when it holds the whole history. */
function getSnapshotStartTime({ recentBatches, recentRedemptions }: Classroom): number {
  const oldestEntries = toEntries(
    recentBatches.slice(RECENT_ENTRY_COUNT - 1).slice(-1),
    recentRedemptions.slice(RECENT_ENTRY_COUNT - 1).slice(-1),
  );
  return Math.max(...oldestEntries.map(getEntryTime));
}

/** Returns the time from which `pages` lack no entry: Infinity without a page, and -Infinity with the last one. */
function getPagesStartTime(pages: HistoryPage[]): number {
  if (pages.at(-1)?.nextCursor === null) return -Infinity;
  return Math.min(...pages.flatMap((page) => page.entries.slice(-1)).map(getEntryTime));
}

/** Returns whether the server may hold entries that the snapshot does not. */
export function hasOlderHistory(classroom: Classroom): boolean {
  return getSnapshotStartTime(classroom) > -Infinity;
}

function markRevocation(entry: HistoryEntry, operation: OperationInput): HistoryEntry {
  if (entry.type === 'redemption') {
    const isRevoked = operation.type === 'revoke_redemption' && operation.redemptionId === entry.redemption.id;
    return isRevoked ? { ...entry, redemption: { ...entry.redemption, revoked: true } } : entry;
  }
  if (operation.type !== 'revoke_awards' && operation.type !== 'reassign_award') return entry;
  const { batch } = entry;
  if (operation.batchId !== batch.id) return entry;
  const studentIds = operation.type === 'revoke_awards' ? operation.studentIds : [operation.studentId];
  const revokedStudentIds = batch.studentIds.filter(
    (studentId) => studentIds.includes(studentId) || batch.revokedStudentIds.includes(studentId),
  );
  return { ...entry, batch: { ...batch, revokedStudentIds } };
}

function involvesStudent(entry: HistoryEntry, studentId: string): boolean {
  return entry.type === 'batch' ? entry.batch.studentIds.includes(studentId) : entry.redemption.studentId === studentId;
}

/**
 * Returns the snapshot's entries and the server's as one list without gaps, newest first. The snapshot's copy of
 * an entry takes precedence, because it includes the queue.
 */
export function mergeHistory({ classroom, pages, operations, studentId }: HistorySources): HistoryEntry[] {
  const startTime = Math.min(getSnapshotStartTime(classroom), getPagesStartTime(pages));
  const pageEntries = pages.flatMap((page) => page.entries).map((entry) => operations.reduce(markRevocation, entry));
  const entries = uniqBy(
    [...toEntries(classroom.recentBatches, classroom.recentRedemptions), ...pageEntries],
    getEntryId,
  );
  return sortNewestFirst(
    entries.filter((entry) => getEntryTime(entry) >= startTime && (!studentId || involvesStudent(entry, studentId))),
  );
}

/** Groups `entries`, which are newest first. The slow time zone conversion runs once per day, not per entry. */
export function groupEntriesByDay(entries: HistoryEntry[], timeZone: string): HistoryDay[] {
  const days: (HistoryDay & LocalDay)[] = [];
  for (const entry of entries) {
    const time = getEntryTime(entry);
    const currentDay = days.at(-1);
    if (currentDay && time >= currentDay.startTime) currentDay.entries.push(entry);
    else days.push({ ...getLocalDay(time, timeZone), entries: [entry] });
  }
  return days;
}
