import { rankByPoints } from './ranking';
import { normalizeSearchText } from './search';
import type { Classroom, Student } from './types';

const PODIUM_SIZE = 3;

export interface RankingEntry {
  rank: number;
  student: Student;
  classId: string;
  className: string;
  searchText: string;
}

/** Ranks the unarchived students of all `classrooms` by earned points. Ties are alphabetical. */
export function buildOverallRanking(classrooms: Classroom[]): RankingEntry[] {
  const entries = classrooms.flatMap(({ id: classId, name: className, students }) => {
    const classSearchText = normalizeSearchText(className);
    return students
      .filter((student) => !student.archived)
      .map((student) => {
        const searchText = `${normalizeSearchText(student.nickname)} ${classSearchText}`;
        return { student, classId, className, searchText };
      });
  });
  // Sorting by `searchText` avoids thousands of calls to Intl.Collator, which is slow on Android.
  entries.sort(
    (first, second) => Number(first.searchText > second.searchText) - Number(first.searchText < second.searchText),
  );
  return rankByPoints(entries, ({ student }) => student.earnedPoints).map(({ item, rank }) => ({ ...item, rank }));
}

/** Returns up to three leading entries with points. A tie is on the podium whole or not at all. */
export function getPodium(ranking: RankingEntry[]): RankingEntry[] {
  const firstExcludedRank = ranking[PODIUM_SIZE]?.rank;
  return ranking
    .slice(0, PODIUM_SIZE)
    .filter(({ rank, student }) => rank !== firstExcludedRank && student.earnedPoints > 0);
}
