import { range } from 'es-toolkit';

import { buildBatch, buildClassroom, buildRedemption, buildStudent } from '../../test/builders';
import { getEntryId, groupEntriesByDay, mergeHistory } from './history';
import { findSpentAwards } from './spentAwards';
import type { AwardBatch, HistoryEntry } from './types';

const toEntry = (batch: AwardBatch): HistoryEntry => ({ type: 'batch', batch });

describe('mergeHistory', () => {
  const recentBatches = range(25).map((index) =>
    buildBatch({ studentIds: ['ana'], awardedAt: `2027-01-15T09:${59 - index}:00Z` }),
  );
  const oldRedemption = buildRedemption({ createdAt: '2026-11-02T09:00:00Z' });
  const classroom = buildClassroom({ recentBatches, recentRedemptions: [oldRedemption] });

  test('leaves out a redemption while the awards around it are not loaded', () => {
    const entries = mergeHistory({ classroom, pages: [], operations: [] });

    expect(entries).toEqual(recentBatches.map(toEntry));
  });

  test('lists an entry that is in the snapshot and in a page once, newest first', () => {
    const oldBatch = buildBatch({ awardedAt: '2026-12-01T09:00:00Z' });
    const pages = [{ entries: [...recentBatches, oldBatch].map(toEntry), nextCursor: null }];

    const entries = mergeHistory({ classroom, pages, operations: [] });

    expect(entries.map(getEntryId)).toEqual([...recentBatches, oldBatch, oldRedemption].map(({ id }) => id));
  });

  test('marks a queued revocation on a page', () => {
    const oldBatch = buildBatch({ studentIds: ['ben', 'cy'], awardedAt: '2026-12-01T09:00:00Z' });

    const entries = mergeHistory({
      classroom,
      pages: [{ entries: [toEntry(oldBatch)], nextCursor: null }],
      operations: [
        { type: 'revoke_awards', classId: classroom.id, batchId: oldBatch.id, studentIds: ['cy'], points: 2 },
      ],
      studentId: 'cy',
    });

    expect(entries).toEqual([toEntry({ ...oldBatch, revokedStudentIds: ['cy'] })]);
  });
});

test('groupEntriesByDay splits at midnight in the time zone', () => {
  const entries = ['2027-01-15T05:00:00Z', '2027-01-15T04:59:59Z', '2027-01-14T12:00:00Z'].map((awardedAt) =>
    toEntry(buildBatch({ awardedAt })),
  );

  const days = groupEntriesByDay(entries, 'America/New_York');

  expect(days.map((day) => [day.localDate, day.entries.length])).toEqual([
    ['2027-01-15', 1],
    ['2027-01-14', 2],
  ]);
});

describe('findSpentAwards', () => {
  const student = buildStudent({ earnedPoints: 10, spentPoints: 9 });
  const recentRedemptions = range(3).map(() => buildRedemption({ studentId: student.id, cost: 3 }));
  const classroom = buildClassroom({ students: [student], recentRedemptions });

  test('finds nothing while the balance covers the award', () => {
    expect(findSpentAwards(classroom, { studentIds: [student.id], points: 1 }, [])).toEqual([]);
  });

  test('offers only as many redemptions as the shortfall needs', () => {
    const spentAwards = findSpentAwards(classroom, { studentIds: [student.id], points: 5 }, []);

    expect(spentAwards).toEqual([{ student, redemptions: recentRedemptions.slice(0, 2) }]);
  });
});
