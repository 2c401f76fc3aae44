import { screen, waitFor } from '@testing-library/react-native';

import { getLocalDay } from '@/domain/localDay';

import { buildClassroom, buildGroup, buildStudent } from '../../../../test/builders';
import { pressButton } from '../../../../test/pressButton';
import { renderApp } from '../../../../test/renderApp';

const students = ['Ana', 'Ben', 'Chloe', 'Dev', 'Elsie', 'Finn'].map((nickname) => buildStudent({ nickname }));
const { localDate } = getLocalDay(Date.now(), 'Europe/London');
const finnAbsence = { studentId: students[5].id, localDate };

async function makePairs(classroomDetails) {
  const app = await renderApp({
    path: '/tools/group-maker',
    classrooms: [buildClassroom({ students, ...classroomDetails })],
  });
  await pressButton('Group size', 'radio');
  for (let size = 5; size > 2; size--) await pressButton('Smaller groups');
  await pressButton('Make groups');
  return { ...app, getStoredClassroom: () => app.server.getClassroom(app.classroom.id) };
}

test('six students make three pairs', async () => {
  await makePairs();

  expect(screen.getAllByRole('button', { name: /^Group \d: \w+, \w+$/ })).toHaveLength(3);
});

test('an absent student is in no group', async () => {
  await makePairs({ absences: [finnAbsence] });

  expect(screen.queryByText('Finn')).toBeNull();
});

test('a student who arrives after the shuffle is pointed out', async () => {
  const { server, teacher, classroom, changeServer } = await makePairs({ absences: [finnAbsence] });
  const operation = {
    clientId: 'arrival',
    type: 'set_attendance',
    classId: classroom.id,
    ...finnAbsence,
    absent: false,
  };

  await changeServer(() => server.executeOperations(teacher.id, [operation]));

  expect(await screen.findByText('1 student arrived since')).toBeOnTheScreen();
});

test('tapping a group awards its members only', async () => {
  const { getStoredClassroom } = await makePairs();

  await pressButton(/^Group 1:/);
  await pressButton('Kindness, 2 points');

  await waitFor(() =>
    expect(getStoredClassroom().students.filter((student) => student.earnedPoints === 2)).toHaveLength(2),
  );
});

test('the result can be saved as the table groups', async () => {
  const { getStoredClassroom } = await makePairs({ groups: [buildGroup({ name: 'Oak' })] });

  await pressButton('Save as table groups');
  await pressButton('Save groups');

  await waitFor(() => {
    const { groups, students: storedStudents } = getStoredClassroom();
    const memberCounts = groups.map(({ id, name }) => [
      name,
      storedStudents.filter(({ groupId }) => groupId === id).length,
    ]);
    expect(memberCounts).toEqual([
      ['Oak', 2],
      ['Group 2', 2],
      ['Group 3', 2],
    ]);
  });
});
