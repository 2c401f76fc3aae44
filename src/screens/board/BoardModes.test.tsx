import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { getTileLabels, renderBoard } from '../../../test/board';
import { ana, ben, buildClassOfThree, buildClassWithBenAbsent, cy } from '../../../test/boardClassrooms';

describe('Quick award', () => {
  test('ten fast taps give ten awards', async () => {
    const { awardKindness } = await renderBoard();
    await awardKindness('Quick award');
    const tile = await screen.findByRole('button', { name: /^Ana,/ });

    await act(async () => range(10).forEach(() => fireEvent.press(tile)));

    expect(getTileLabels()).toContain('Ana, 20 points');
    expect(screen.getByText('10 given')).toBeOnTheScreen();
  });

  test('a double tap on the behaviour to pin lands on its sheet, not on a tile', async () => {
    const { press } = await renderBoard();
    await press('Quick award');
    const card = await screen.findByRole('button', { name: 'Kindness, 2 points' });

    fireEvent.press(card);

    expect(card).toBeOnTheScreen();
    await waitFor(() => expect(card).not.toBeOnTheScreen());
  });

  test('ends when the teacher leaves the board', async () => {
    const { awardKindness, press } = await renderBoard();
    await awardKindness('Quick award');
    await press('Class menu');
    await press(/^Behaviours/);

    await press('Back');

    expect(await screen.findByRole('button', { name: 'Whole class' })).toBeOnTheScreen();
  });
});

describe('tiles stay where they are', () => {
  test('when sorted by points, until the filter is pressed again', async () => {
    const { awardKindness, press, closeSheet } = await renderBoard();
    await press('Class menu');
    await press('By points', 'radio');
    await closeSheet();

    await awardKindness(/^Ben,/);
    expect(getTileLabels()).toEqual(['Ana, 0 points', 'Ben, 2 points']);
    await press('All', 'radio');
    expect(getTileLabels()).toEqual(['Ben, 2 points', 'Ana, 0 points']);
  });

  test('in Not yet today, while its count falls', async () => {
    const students = [ana, ben, { ...cy, lastIndividualAwardAt: new Date().toISOString() }];
    const path = '/classes/:classId?filter=not-yet-today';
    const { awardKindness } = await renderBoard(buildClassOfThree({ students }), { path });

    await awardKindness(/^Ana,/);

    expect(getTileLabels()).toEqual(['Ana, 2 points', 'Ben, 0 points']);
    expect(screen.getByRole('radio', { name: 'Not yet today, 1' })).toBeChecked();
  });
});

describe('attendance', () => {
  test('a tap marks a student away', async () => {
    const { press } = await renderBoard();
    await press('Attendance');

    await press('Ben, here');
    await press('Done');

    expect(getTileLabels()).toEqual(['Ana, 0 points', 'Ben, away']);
  });

  test('an absent tile offers Mark present', async () => {
    const { press } = await renderBoard(buildClassWithBenAbsent());

    await press('Ben, away');
    await press('Mark present');

    expect(getTileLabels()).toContain('Ben, 0 points');
  });
});
