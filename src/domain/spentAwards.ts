import { uniqBy } from 'es-toolkit';

import { getBalance } from './points';
import type { Classroom, HistoryEntry, OperationInput, Redemption, Student } from './types';

/** A student whose balance no longer covers an award. */
export interface SpentAward {
  student: Student;
  /** The fewest of the student's latest redemptions that cover the shortfall. */
  redemptions: Redemption[];
}

interface Revocation {
  studentIds: string[];
  points: number;
}

function selectCoveringRedemptions(redemptions: Redemption[], shortfall: number): Redemption[] {
  const [latestRedemption, ...earlierRedemptions] = redemptions;
  if (!latestRedemption || shortfall <= 0) return [];
  return [latestRedemption, ...selectCoveringRedemptions(earlierRedemptions, shortfall - latestRedemption.cost)];
}

/** Returns the students who have spent the points to be revoked. `entries` adds redemptions older than the snapshot. */
export function findSpentAwards(
  classroom: Classroom,
  { studentIds, points }: Revocation,
  entries: HistoryEntry[],
): SpentAward[] {
  const olderRedemptions = entries.flatMap((entry) => (entry.type === 'redemption' ? [entry.redemption] : []));
  const redemptions = uniqBy([...classroom.recentRedemptions, ...olderRedemptions], ({ id }) => id);

  return classroom.students
    .filter((student) => studentIds.includes(student.id) && student.spentPoints > 0 && getBalance(student) < points)
    .map((student) => ({
      student,
      redemptions: selectCoveringRedemptions(
        redemptions.filter(({ studentId, revoked }) => studentId === student.id && !revoked),
        points - getBalance(student),
      ),
    }));
}

export function buildRedemptionRevocation(classroom: Classroom, { id, studentId, cost }: Redemption): OperationInput {
  return { type: 'revoke_redemption', classId: classroom.id, redemptionId: id, studentId, cost };
}
