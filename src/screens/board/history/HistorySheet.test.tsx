import { screen, waitFor } from '@testing-library/react-native';
import { subDays, subSeconds } from 'date-fns';
import { range } from 'es-toolkit';

import type { AwardBatch, Classroom } from '@/domain/types';

import { getTileLabels, renderBoard } from '../../../../test/board';
import {
  buildBatch,
  buildBehaviour,
  buildClassroom,
  buildRedemption,
  buildReward,
  buildStudent,
} from '../../../../test/builders';

const kindness = buildBehaviour();
const sticker = buildReward({ cost: 2 });
const ana = buildStudent({ nickname: 'Ana', earnedPoints: 2 });
const ben = buildStudent({ nickname: 'Ben', earnedPoints: 2 });

function buildKindnessBatch(overrides: Partial<AwardBatch>) {
  return buildBatch({ behaviourId: kindness.id, ...overrides });
}

/** By default, Ana and Ben have one award each. */
function buildAwardedClassroom(overrides: Partial<Classroom> = {}) {
  const recentBatches = [ana, ben].map(({ id }) => buildKindnessBatch({ studentIds: [id] }));
  return buildClassroom({
    behaviours: [kindness],
    rewards: [sticker],
    students: [ana, ben],
    recentBatches,
    ...overrides,
  });
}

async function openHistory(classroom: Classroom) {
  const board = await renderBoard(classroom);
  await board.press('History');
  const pickStudent = async (nickname: string) => board.user.press(await screen.findByLabelText(nickname));
  return { ...board, pickStudent };
}

test('Take back revokes one award and keeps its row, marked', async () => {
  const { press } = await openHistory(buildAwardedClassroom());

  await press('Take back +2 Kindness from Ana');

  expect(getTileLabels()).toEqual(['Ana, 0 points', 'Ben, 2 points']);
  expect(screen.getByText(/Taken back/)).toBeOnTheScreen();
});

test('Wrong student moves an award', async () => {
  const { press, pickStudent } = await openHistory(buildAwardedClassroom());

  await press(/^Ana \+2 Kindness.*Wrong student/);
  await pickStudent('Ben');

  expect(getTileLabels()).toEqual(['Ana, 0 points', 'Ben, 4 points']);
});

test('the student filter hides the other students', async () => {
  const { press, pickStudent } = await openHistory(buildAwardedClassroom());

  await press('Filter by student');
  await pickStudent('Ben');

  expect(screen.getByRole('button', { name: 'Take back +2 Kindness from Ben' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Take back +2 Kindness from Ana' })).toBeNull();
});

test('a class without awards has an empty state', async () => {
  await openHistory(buildClassroom());

  expect(await screen.findByText('No awards yet')).toBeOnTheScreen();
});

describe('a batch', () => {
  const recentBatches = [buildKindnessBatch({ scope: 'class', studentIds: [ana.id, ben.id] })];

  test.each([
    ['Take back +2 Kindness from Ben', ['Ana, 2 points', 'Ben, 0 points']],
    ['Take back all', ['Ana, 0 points', 'Ben, 0 points']],
  ])('expands to offer "%s"', async (buttonName, expectedLabels) => {
    const { press } = await openHistory(buildAwardedClassroom({ recentBatches }));

    await press(/^Whole class \+2 Kindness/);
    await press(buttonName);

    expect(getTileLabels()).toEqual(expectedLabels);
  });
});

describe('points that were spent', () => {
  const overrides = {
    students: [{ ...ana, spentPoints: 2 }, ben],
    recentRedemptions: [buildRedemption({ studentId: ana.id, rewardId: sticker.id, cost: 2 })],
  };

  test.each([
    ['Take back and undo reward', 0],
    ['Take back, keep reward', 2],
  ])('"%s" leaves spentPoints at %i', async (buttonName, spentPoints) => {
    const { press, server, classroom } = await openHistory(buildAwardedClassroom(overrides));

    await press('Take back +2 Kindness from Ana');
    expect(screen.getByText('Ana has already spent these points')).toBeOnTheScreen();
    await press(buttonName);

    expect(getTileLabels()).toContain('Ana, 0 points');
    await waitFor(() =>
      expect(server.getClassroom(classroom.id)?.students[0]).toMatchObject({ earnedPoints: 0, spentPoints }),
    );
  });

  test('Undo reward returns them', async () => {
    const { press } = await openHistory(buildAwardedClassroom(overrides));

    await press('Undo reward Sticker for Ana');

    expect(getTileLabels()).toContain('Ana, 2 points');
  });
});

describe('an award older than the snapshot', () => {
  const recentBatches = [
    ...range(30).map((index) =>
      buildKindnessBatch({ studentIds: [ben.id], awardedAt: subSeconds(new Date(), index).toISOString() }),
    ),
    buildKindnessBatch({ studentIds: [ana.id], awardedAt: subDays(new Date(), 90).toISOString() }),
  ];

  test('can be taken back once, also when the connection is lost after it loaded', async () => {
    const { press, pickStudent, server } = await openHistory(buildAwardedClassroom({ recentBatches }));
    await press('Filter by student');
    await pickStudent('Ana');
    await screen.findByRole('button', { name: 'Take back +2 Kindness from Ana' });
    server.setOffline(true);

    await press('Take back +2 Kindness from Ana');

    expect(getTileLabels()).toContain('Ana, 0 points');
    expect(screen.getByText(/Taken back/)).toBeOnTheScreen();
  });

  test('needs a connection to load', async () => {
    const { press, server } = await renderBoard(buildAwardedClassroom({ recentBatches }));
    server.setOffline(true);

    await press('History');

    expect(await screen.findByText('Older entries need a connection')).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: 'Take back +2 Kindness from Ben' })).not.toHaveLength(0);
  });
});
