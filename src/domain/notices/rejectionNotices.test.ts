import { buildAwardOperation, buildClassroom, buildTeacher } from '../../../test/builders';
import { describeOperation } from './describeOperation';
import { buildRejectionNotices } from './rejectionNotices';

const classroom = buildClassroom();
const classId = classroom.id;
const studentIds = classroom.students.map((student) => student.id);
const data = {
  teacher: buildTeacher(),
  classrooms: [classroom],
  deletedClassrooms: [{ id: 'deleted', name: '3C', deletedAt: '2025-03-03T09:00:00.000Z' }],
  restorableClassrooms: [],
};

test.each([
  [
    "Kindness for Ana wasn't saved: your trial or subscription had ended",
    buildAwardOperation(classroom),
    { code: 'subscription_required' },
  ],
  [
    "Kindness for 2 students wasn't saved: the class is no longer available",
    buildAwardOperation(classroom, { studentIds }),
    { code: 'class_not_found' },
  ],
  [
    "The new student Cy wasn't saved: a class can have up to 60 students",
    { type: 'create_student', classId, nickname: 'Cy' },
    { code: 'limit_exceeded', limitName: 'students' },
  ],
  [
    "Restoring 3C wasn't saved: you can have up to 50 classes",
    { type: 'restore_classroom', classId: 'deleted' },
    { code: 'limit_exceeded', limitName: 'classrooms' },
  ],
  [
    "A student's reward wasn't saved: something it needed is no longer in the class",
    { type: 'redeem_reward', classId, studentId: 'other', rewardId: 'other' },
    { code: 'entity_not_found' },
  ],
])('%s', (expectedMessage, operation, result) => {
  const rejection = { ...result, classId, description: describeOperation(data, operation) };

  expect(buildRejectionNotices([rejection])).toMatchObject([{ message: expectedMessage }]);
});
