import { buildClassroom, buildGroup, buildStudent } from '../../test/builders';
import { getLocalDay } from './localDay';
import { getActiveStudents, getNotYetAwardedStudents, getPresentStudents, sortStudents } from './students';

const getNicknames = (students) => students.map((student) => student.nickname);

test('active students are alphabetical, ignoring case and accents', () => {
  const students = ['Zoe', 'émile', 'Sam 10', 'ana', 'Sam 2'].map((nickname) => buildStudent({ nickname }));
  const classroom = buildClassroom({ students: [...students, buildStudent({ archived: true })] });

  expect(getNicknames(getActiveStudents(classroom))).toEqual(['ana', 'émile', 'Sam 2', 'Sam 10', 'Zoe']);
});

test('an absence applies only to its own date', () => {
  const classroom = buildClassroom();
  classroom.absences = [{ studentId: classroom.students[0].id, localDate: '2025-03-03' }];

  expect(getNicknames(getPresentStudents(classroom, '2025-03-03'))).toEqual(['Ben']);
  expect(getNicknames(getPresentStudents(classroom, '2025-03-04'))).toEqual(['Ana', 'Ben']);
});

test("students count as not yet awarded from midnight in the teacher's time zone", () => {
  const today = getLocalDay(new Date('2025-03-03T01:00:00Z'), 'Asia/Tokyo');
  const students = [
    buildStudent({ nickname: 'Ana', lastIndividualAwardAt: '2025-03-02T14:59:59.999Z' }),
    buildStudent({ nickname: 'Ben', lastIndividualAwardAt: '2025-03-02T15:00:00.000Z' }),
    buildStudent({ nickname: 'Cy' }),
  ];

  expect(getNicknames(getNotYetAwardedStudents(buildClassroom({ students }), today))).toEqual(['Ana', 'Cy']);
});

test('spending points does not change the order by points', () => {
  const students = [
    buildStudent({ nickname: 'Ana', earnedPoints: 1 }),
    buildStudent({ nickname: 'Ben', earnedPoints: 3, spentPoints: 3 }),
  ];

  expect(getNicknames(sortStudents(students, 'points'))).toEqual(['Ben', 'Ana']);
});

test('the order by group follows the groups, with ungrouped students last', () => {
  const groups = [buildGroup(), buildGroup()];
  const students = [
    buildStudent({ nickname: 'Ana' }),
    buildStudent({ nickname: 'Ben', groupId: groups[1].id }),
    buildStudent({ nickname: 'Cy', groupId: groups[0].id }),
  ];

  expect(getNicknames(sortStudents(students, 'group', groups))).toEqual(['Cy', 'Ben', 'Ana']);
});

test('the order by balance follows the points left to spend', () => {
  const students = [
    buildStudent({ nickname: 'Ana', earnedPoints: 3, spentPoints: 3 }),
    buildStudent({ nickname: 'Ben', earnedPoints: 1 }),
  ];

  expect(getNicknames(sortStudents(students, 'balance'))).toEqual(['Ben', 'Ana']);
});
