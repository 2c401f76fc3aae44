import { range } from 'es-toolkit';

import { RECENT_ENTRY_COUNT } from '@/constants/limits';

import {
  buildAwardOperation,
  buildBatch,
  buildClassroom,
  buildRedeemOperation,
  buildRedemption,
  buildStudent,
  buildTeacher,
} from '../../test/builders';
import { applyOperation } from './applyOperation';

// operationVectors.test.ts covers what the server does too. These cases arise only on a device.

const ana = buildStudent({ earnedPoints: 10, spentPoints: 3 });
const ben = buildStudent({ nickname: 'Ben' });
const classroom = buildClassroom({ students: [ana, ben] });
const classId = classroom.id;
const classroomWithOlderHistory = {
  ...classroom,
  recentBatches: range(RECENT_ENTRY_COUNT).map(() => buildBatch()),
  recentRedemptions: range(RECENT_ENTRY_COUNT).map(() => buildRedemption()),
};

function applyToClassroom(target, operation) {
  const data = {
    teacher: buildTeacher(),
    classrooms: [target],
    deletedClassrooms: [],
    restorableClassrooms: [],
  };
  return applyOperation(data, operation, new Date().toISOString()).classrooms[0];
}

const revocation = { type: 'revoke_awards', classId, batchId: 'other', studentIds: [ana.id], points: 2 };
const reassignment = {
  type: 'reassign_award',
  classId,
  batchId: 'other',
  studentId: ana.id,
  points: 2,
  newBatchId: 'new',
  newStudentId: ben.id,
};
const refund = { type: 'revoke_redemption', classId, redemptionId: 'other', studentId: ana.id, cost: 3 };

test.each([
  buildAwardOperation(classroom, { classId: 'other' }),
  buildAwardOperation(classroom, { studentIds: ['other'] }),
  buildRedeemOperation(classroom, { studentId: 'other' }),
  revocation,
  reassignment,
  refund,
  { type: 'update_student', classId, studentId: ana.id, groupId: 'other' },
  { type: 'set_attendance', classId, studentId: 'other', localDate: '2025-03-03', absent: true },
  { type: 'delete_classroom', classId: 'other' },
])('$type ignores an unknown id', (operation) => {
  expect(applyToClassroom(classroom, operation)).toEqual(classroom);
});

test('revoking an award older than the snapshot uses the amount in the operation', () => {
  const { students } = applyToClassroom(classroomWithOlderHistory, revocation);

  expect(students).toMatchObject([{ earnedPoints: 8 }, { earnedPoints: 0 }]);
});

test.each([
  ['2025-03-04T09:00:00Z', 8],
  ['2025-03-02T09:00:00Z', 10],
])('revoking an award of %s, older than the snapshot, leaves a goal of 3 March at %i', (awardedAt, expectedPoints) => {
  const goal = { name: 'Picnic', targetPoints: 50, progressPoints: 10, startedAt: '2025-03-03T09:00:00Z' };

  const result = applyToClassroom({ ...classroomWithOlderHistory, goal }, { ...revocation, awardedAt });

  expect(result.goal.progressPoints).toBe(expectedPoints);
});

test('reassigning an award older than the snapshot moves the amount in the operation', () => {
  const { students } = applyToClassroom(classroomWithOlderHistory, reassignment);

  expect(students).toMatchObject([{ earnedPoints: 8 }, { earnedPoints: 2 }]);
});

test('revoking a redemption older than the snapshot refunds the cost in the operation', () => {
  expect(applyToClassroom(classroomWithOlderHistory, refund).students[0].spentPoints).toBe(0);
});

test('an award keeps the identity of the other students', () => {
  expect(applyToClassroom(classroom, buildAwardOperation(classroom)).students[1]).toBe(ben);
});

test('an undefined field in an update changes nothing', () => {
  const operation = { type: 'update_student', classId, studentId: ana.id, nickname: undefined };

  expect(applyToClassroom(classroom, operation).students[0]).toEqual(ana);
});
