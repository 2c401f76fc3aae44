import { formatCount } from '@/domain/formatCount';
import type { RankingEntry } from '@/domain/overallRanking';

/** The accessible name of a row or a podium place. */
export function describeEntry({ rank, student, className }: RankingEntry): string {
  return `Rank ${rank}, ${student.nickname}, ${className}, ${formatCount(student.earnedPoints, 'point')}`;
}
