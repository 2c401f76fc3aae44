import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { subDays } from 'date-fns';
import { AccessibilityInfo, BackHandler } from 'react-native';

import { DEFAULT_SOUNDS } from '@/constants/sounds';
import { updateAppearance } from '@/store/appearanceStore';

import { getTileLabels, renderBoard } from '../../../test/board';
import { ana, buildClassOfThree, buildClassWithBenAbsent, cy } from '../../../test/boardClassrooms';
import { buildClassroom, buildRedeemOperation, buildReward, buildStudent, buildTeacher } from '../../../test/builders';

const INCLUDE_HIDDEN = { includeHiddenElements: true };

afterEach(() => act(() => updateAppearance({ reducedStimulation: false })));

describe('awarding one student', () => {
  test('raises only that tile and reaches the server', async () => {
    const { awardKindness, server, classroom } = await renderBoard();

    await awardKindness(/^Ana,/);

    expect(getTileLabels()).toEqual(['Ana, 2 points', 'Ben, 0 points']);
    await waitFor(() => expect(server.getClassroom(classroom.id)?.students[0].earnedPoints).toBe(2));
  });

  test('plays confetti and the sound', async () => {
    const { awardKindness, services } = await renderBoard();

    await awardKindness(/^Ana,/);

    expect(screen.getByTestId('confetti', INCLUDE_HIDDEN)).toBeOnTheScreen();
    expect(services.soundPlayer).toMatchObject({ playedSoundIds: [DEFAULT_SOUNDS.pointsGiven] });
  });

  test('is announced to screen readers', async () => {
    const { awardKindness } = await renderBoard();

    await awardKindness(/^Ana,/);

    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith('+2 Kindness for Ana', {
      queue: true,
    });
  });

  test('has no confetti and no sound in Calm mode', async () => {
    const { awardKindness, press, closeSheet, services } = await renderBoard();
    await press('Class menu');
    await act(() => fireEvent(screen.getByLabelText('Calm mode'), 'valueChange', true));
    await closeSheet();

    await awardKindness(/^Ana,/);

    expect(screen.queryByTestId('confetti', INCLUDE_HIDDEN)).toBeNull();
    expect(services.soundPlayer).toMatchObject({ playedSoundIds: [] });
  });

  test('counts two presses of a behaviour within one frame once', async () => {
    const { press } = await renderBoard();
    await press(/^Ana,/);
    const card = await screen.findByRole('button', { name: 'Kindness, 2 points' });

    await act(async () => {
      fireEvent.press(card);
      fireEvent.press(card);
    });

    expect(getTileLabels()).toContain('Ana, 2 points');
  });

  test('opens the paywall when the trial has ended', async () => {
    const teacher = buildTeacher({ trialEndsAt: subDays(new Date(), 2).toISOString() });
    const { press } = await renderBoard(buildClassroom(), { teacher });

    await press(/^Ana,/);

    expect(await screen.findByRole('button', { name: 'Restore purchase' })).toBeOnTheScreen();
  });

  test('works offline, under a banner', async () => {
    const { awardKindness, server } = await renderBoard();
    server.setOffline(true);

    await awardKindness(/^Ana,/);

    expect(await screen.findByText('Offline – will sync')).toBeOnTheScreen();
    expect(getTileLabels()).toContain('Ana, 2 points');
  });

  test('says how many points will make up a negative balance', async () => {
    const { press } = await renderBoard(buildClassroom({ students: [buildStudent({ spentPoints: 3 })] }));

    await press('Ana, 0 points');

    expect(await screen.findByText('The next 3 points will make up for a reward')).toBeOnTheScreen();
  });
});

describe('awarding several students', () => {
  test('a whole-class award skips absent students', async () => {
    const { awardKindness, server } = await renderBoard(buildClassWithBenAbsent());

    await awardKindness('Whole class');

    await waitFor(() => expect(server.operations).toMatchObject([{ scope: 'class', studentIds: [ana.id, cy.id] }]));
  });

  test('a group award goes to its present members', async () => {
    const { awardKindness, press, server } = await renderBoard(buildClassWithBenAbsent());
    await press('Oak', 'radio');

    await awardKindness('Award Oak table');

    await waitFor(() => expect(server.operations).toMatchObject([{ scope: 'group', studentIds: [ana.id] }]));
  });

  test('a long press starts a selection', async () => {
    const { awardKindness, press, user } = await renderBoard(buildClassOfThree());
    await user.longPress(screen.getByRole('button', { name: /^Ana,/ }));
    await press(/^Cy,/, 'checkbox');

    await awardKindness('Award 2 students');

    expect(getTileLabels()).toEqual(['Ana, 2 points', 'Ben, 0 points', 'Cy, 2 points']);
  });

  test('Select all leaves out absent students', async () => {
    const { press } = await renderBoard(buildClassWithBenAbsent());
    await press('Select');

    await press('Select all');

    expect(screen.getByRole('button', { name: 'Award 2 students' })).toBeOnTheScreen();
  });

  test('Android Back cancels a selection', async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    const { press } = await renderBoard();
    await press('Select');

    await act(() => addEventListener.mock.lastCall![1]({ type: 'hardwareBackPress', timeStamp: 0 }));

    expect(screen.getByRole('button', { name: 'Whole class' })).toBeOnTheScreen();
  });
});

describe('Undo', () => {
  afterEach(() => jest.useRealTimers());

  test('takes back the whole batch', async () => {
    const { awardKindness, press } = await renderBoard();
    await awardKindness('Whole class');

    await press('Undo');

    expect(getTileLabels()).toEqual(['Ana, 0 points', 'Ben, 0 points']);
  });

  test('asks first when the points have been spent', async () => {
    const { awardKindness, press, server, teacher, classroom, changeServer } = await renderBoard(
      buildClassroom({ rewards: [buildReward({ cost: 2 })] }),
    );
    await awardKindness(/^Ana,/);
    await waitFor(() => expect(server.operations).toHaveLength(1));
    await changeServer(() => server.executeOperations(teacher.id, [buildRedeemOperation(classroom)]));
    await screen.findByRole('button', { name: 'Ana, 0 points' });

    await press('Undo');

    expect(screen.getByText('Ana has already spent these points')).toBeOnTheScreen();
  });

  test('is offered for 10 seconds', async () => {
    const { press } = await renderBoard();
    await press(/^Ana,/);
    const card = await screen.findByRole('button', { name: 'Kindness, 2 points' });
    jest.useFakeTimers();
    await act(async () => fireEvent.press(card));

    await act(() => jest.advanceTimersByTimeAsync(9900));
    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
    await act(() => jest.advanceTimersByTimeAsync(100));
    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });
});

test('the award that reaches the goal is celebrated', async () => {
  const goal = { name: 'Class picnic', targetPoints: 4, progressPoints: 2, startedAt: '2020-01-01T00:00:00Z' };
  const { awardKindness } = await renderBoard(buildClassroom({ goal }));
  expect(screen.queryByText('We did it!')).toBeNull();

  await awardKindness(/^Ana,/);

  expect(screen.getByText('We did it!')).toBeOnTheScreen();
});

test('a class without students prompts to add some', async () => {
  await renderBoard(buildClassroom({ students: [] }));

  expect(screen.getByRole('button', { name: 'Add students' })).toBeOnTheScreen();
  expect(screen.getByText('1 behaviour ready to award')).toBeOnTheScreen();
});
