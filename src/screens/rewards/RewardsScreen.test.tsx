import { screen, waitFor } from '@testing-library/react-native';

import { buildClassroom, buildReward, buildStudent, buildTeacher } from '../../../test/builders';
import { fillField, pressControl } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

const path = '/classes/:classId/rewards';
const students = [
  buildStudent({ earnedPoints: 3 }),
  buildStudent({ nickname: 'Ben', earnedPoints: 1 }),
  buildStudent({ nickname: 'Cleo', earnedPoints: 9 }),
];

async function renderRewards(options = {}) {
  const { server, classroom } = await renderApp({ path, classrooms: [buildClassroom({ students })], ...options });
  const getSpentPoints = () => server.getClassroom(classroom.id).students.map(({ spentPoints }) => spentPoints);
  return { server, expectSpentPoints: (expected) => waitFor(() => expect(getSpentPoints()).toEqual(expected)) };
}

test('a student who cannot afford a reward is refused', async () => {
  await renderRewards();

  await pressControl('Redeem Sticker, 3 points');
  await pressControl('Ben, 1 point', 'checkbox');

  expect(screen.getByText('Not enough points')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Redeem', disabled: true })).toBeOnTheScreen();
});

test('redeems for everyone who can afford it', async () => {
  const { expectSpentPoints } = await renderRewards();

  await pressControl('Redeem Sticker, 3 points');
  await pressControl('Select all 2 who can afford it');
  await pressControl('Redeem for 2 students');

  await expectSpentPoints([3, 0, 3]);
});

test('redeems for the student that the address names', async () => {
  const { expectSpentPoints } = await renderRewards({ path: `${path}?studentId=${students[2].id}` });

  await pressControl('Redeem Sticker, 3 points');
  await pressControl('Redeem for Cleo');

  await expectSpentPoints([0, 0, 3]);
});

test('an archived reward’s name is refused, so that restoring it gives no duplicate', async () => {
  await renderRewards({ classrooms: [buildClassroom({ rewards: [buildReward({ archived: true })] })] });

  await pressControl('Add reward');
  await fillField('Name', 'Sticker');
  await pressControl('Save');

  expect(await screen.findByText(/^An archived reward has that name/)).toBeOnTheScreen();
});

test('Undo gives the points back', async () => {
  const { expectSpentPoints } = await renderRewards();
  await pressControl('Redeem Sticker, 3 points');
  await pressControl('Ana, 3 points', 'checkbox');
  await pressControl('Redeem for Ana');
  await expectSpentPoints([3, 0, 0]);

  await pressControl('Undo');

  await expectSpentPoints([0, 0, 0]);
});

test('redeeming works after the trial has ended', async () => {
  const teacher = buildTeacher({ trialEndsAt: '2020-01-01T00:00:00.000Z' });
  const { expectSpentPoints } = await renderRewards({ teacher });

  await pressControl('Redeem Sticker, 3 points');
  await pressControl('Ana, 3 points', 'checkbox');
  await pressControl('Redeem for Ana');

  await expectSpentPoints([3, 0, 0]);
});

test('creates a reward', async () => {
  await renderRewards();

  await pressControl('Add reward');
  await fillField('Name', 'Hat day');
  await fillField('Cost', '12');
  await pressControl('Save');

  expect(await screen.findByRole('button', { name: 'Redeem Hat day, 12 points' })).toBeOnTheScreen();
});

test('a cost out of range gets a message and is not sent', async () => {
  const { server } = await renderRewards();

  await pressControl('Edit');
  await pressControl('Edit Sticker, 3 points');
  await fillField('Cost', '1000');
  await pressControl('Save');

  expect(await screen.findByText('Enter a whole number from 1 to 999')).toBeOnTheScreen();
  expect(server.operations).toEqual([]);
});

test('an archived reward can be restored', async () => {
  await renderRewards();

  await pressControl('Edit');
  await pressControl('Edit Sticker, 3 points');
  await pressControl('Archive');
  await pressControl('Restore Sticker');

  expect(await screen.findByRole('button', { name: 'Edit Sticker, 3 points' })).toBeOnTheScreen();
});

test('a class without rewards starts from suggestions', async () => {
  const { server } = await renderRewards({ classrooms: [buildClassroom({ rewards: [] })] });

  await pressControl('Choose from ideas');
  await pressControl('Sticker, 5 points', 'checkbox');
  await pressControl('Line leader, 10 points', 'checkbox');
  await pressControl('Add 2 rewards');

  await waitFor(() => expect(server.operations).toMatchObject([{ name: 'Sticker' }, { name: 'Line leader' }]));
});
