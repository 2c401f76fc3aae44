import { screen } from '@testing-library/react-native';

import { getLocalDay } from '@/domain/localDay';

import { buildClassroom, buildStudent } from '../../../../test/builders';
import { advanceTime } from '../../../../test/clock';
import { pressButton } from '../../../../test/pressButton';
import { renderApp } from '../../../../test/renderApp';

const path = '/tools/name-picker';
const [ana, ben] = [buildStudent({ nickname: 'Ana' }), buildStudent({ nickname: 'Ben' })];

beforeEach(() => {
  jest.useFakeTimers();
  // The first candidate always wins.
  jest.spyOn(Math, 'random').mockReturnValue(0);
});
afterEach(() => {
  jest.mocked(Math.random).mockRestore();
  jest.useRealTimers();
});

function buildClassroomWithAbsences(absentStudents) {
  const { localDate } = getLocalDay(Date.now(), 'Europe/London');
  return buildClassroom({
    students: [ana, ben],
    absences: absentStudents.map(({ id }) => ({ studentId: id, localDate })),
  });
}

async function pickName() {
  await pressButton(/^Pick /);
  await advanceTime(1500);
}

test('an absent student is not picked', async () => {
  await renderApp({ path, classrooms: [buildClassroomWithAbsences([ana])] });

  await pickName();

  expect(screen.getByRole('heading', { name: 'Ben' })).toBeOnTheScreen();
});

test('the round continues after a restart', async () => {
  const { restartApp } = await renderApp({ path });
  await pickName();

  await restartApp();
  await pickName();

  expect(screen.getByText('2 of 2 picked')).toBeOnTheScreen();
});

test('the winner’s sound plays', async () => {
  const { services } = await renderApp({ path });

  await pickName();

  expect(services.soundPlayer.playedSoundIds).toEqual(['fanfare']);
});

test('the winner can be awarded', async () => {
  const { server, classroom } = await renderApp({ path });
  await pickName();

  await pressButton('Award points');
  await pressButton('Kindness, 2 points');
  await advanceTime(1000);

  expect(server.getClassroom(classroom.id).students.map((student) => student.earnedPoints)).toEqual([2, 0]);
});

test('a class with everyone away says so', async () => {
  await renderApp({ path, classrooms: [buildClassroomWithAbsences([ana, ben])] });

  expect(screen.getByText('Everyone is away')).toBeOnTheScreen();
});
