import type { Page } from '@playwright/test';

import { getButton, pickBehaviour } from '../support/board';
import { test } from '../support/captureScreen';
import { createClassroom, expect, openSignedIn } from '../support/fixtures';
import { installToneMicrophone } from '../support/toneMicrophone';

const ALL_VARIANTS = ['phone', 'dark', 'small', 'landscape', 'tablet', 'desktop'] as const;
const FULL_SCREEN_VARIANTS = ['phone', 'landscape', 'projector'] as const;
const NICKNAMES = (
  'Aisha Alexandria-Josephine Alfie Amara Amir Ana Ben Chloe Dev Elsie Freya Hugo Isla Jonah Kai Leo Maya Noah Olive ' +
  'Priya Rosa Sam Theo Yusuf Zara'
).split(' ');

function pressButton(page: Page, name: string) {
  return getButton(page, name).click();
}

async function openFullScreen(page: Page, toolPath: string) {
  await page.goto(`/tools/${toolPath}?fullScreen=true`);
  await expect(page.getByRole('button', { name: 'Exit full screen' })).toBeVisible();
}

// A browser window in full screen cannot be resized to the variants.
test.beforeEach(({ page }) =>
  page.addInitScript(() => (Element.prototype.requestFullscreen = () => Promise.resolve())),
);

test('tools tab and unavailable tools', async ({ page, teacher, server, captureScreen }) => {
  await openSignedIn(page, teacher, '/tools/name-picker');
  await expect(page.getByText('This tool needs a class')).toBeVisible();
  await captureScreen('tool-no-class', ['phone', 'small']);

  const classroom = await createClassroom(teacher, { nicknames: NICKNAMES });
  const emptyClassroom = await createClassroom(teacher, {
    name: 'Year 6 Thursday afternoon forest school',
    nicknames: [],
  });
  await page.goto(`/tools/group-maker?classId=${emptyClassroom.id}`);
  await expect(page.getByRole('heading', { name: 'No students yet' })).toBeVisible();
  await captureScreen('tool-no-students', ['phone', 'small']);

  await page.goto('/tools');
  await expect(page.getByRole('button', { name: /change class/ })).toBeVisible();
  await captureScreen('tools');
  await page.getByRole('button', { name: /change class/ }).click();
  await captureScreen('tools-class-switcher', ['phone']);

  await page.goto(`/classes/${classroom.id}/tools`);
  await expect(page.getByRole('button', { name: /^Timer/ })).toBeVisible();
  await captureScreen('class-tools', ['phone']);

  await server.query("UPDATE teachers SET trial_ends_at = now() - interval '2 days' WHERE email = $1", [teacher.email]);
  await page.goto('/tools');
  await expect(page.getByText(/ended/).filter({ visible: true }).last()).toBeVisible();
  await page.getByRole('button', { name: /^Timer/ }).click();
  await captureScreen('tool-paywalled', ['phone']);
});

test('timer and stopwatch', async ({ page, teacher, captureScreen }) => {
  const classroom = await createClassroom(teacher, { nicknames: NICKNAMES });
  const startTime = Date.now();
  const setElapsedSeconds = (seconds: number) => page.clock.setFixedTime(startTime + seconds * 1000);
  await setElapsedSeconds(0);
  await openSignedIn(page, teacher, '/tools/timer');
  await pressButton(page, 'Set another time');
  await captureScreen('timer-duration', ['phone']);
  await pressButton(page, 'Set timer');
  await pressButton(page, 'Start');
  await setElapsedSeconds(90);
  await captureScreen('timer', [...ALL_VARIANTS]);
  await openFullScreen(page, 'timer');
  await captureScreen('timer-full-screen', [...FULL_SCREEN_VARIANTS]);
  await page.goto(`/classes/${classroom.id}`);
  await expect(page.getByRole('button', { name: /^Open timer/ })).toBeVisible();
  await captureScreen('timer-pill', ['phone', 'dark', 'small', 'desktop']);
  await setElapsedSeconds(300);
  await page.getByRole('button', { name: 'Open timer, Time’s up!' }).click();
  await captureScreen('timer-finished', ['phone']);
  await pressButton(page, 'Reset');

  await page.goto('/tools/stopwatch');
  await pressButton(page, 'Start');
  for (const seconds of [314.2, 325.9, 338.4]) {
    await setElapsedSeconds(seconds);
    await pressButton(page, 'Lap');
  }
  await setElapsedSeconds(342.7);
  await captureScreen('stopwatch', ['phone', 'small', 'landscape', 'desktop']);
});

test('noise meter', async ({ page, teacher, captureScreen }) => {
  await openSignedIn(page, teacher, '/tools/noise-meter');
  await expect(page.getByText(/Microphone access is off|didn’t start/)).toBeVisible();
  await captureScreen('noise-meter-unavailable', ['phone', 'small']);

  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException('Denied', 'NotAllowedError'));
  });
  await pressButton(page, 'Try again');
  await expect(page.getByText('Microphone access is off')).toBeVisible();
  await captureScreen('noise-meter-denied', ['phone', 'small']);

  const setLevel = await installToneMicrophone(page);
  await page.reload();
  await pressButton(page, 'Stop listening');
  await pressButton(page, 'Start listening');
  await expect(page.getByText('Lovely and quiet')).toBeVisible();
  await captureScreen('noise-meter', [...ALL_VARIANTS]);
  await setLevel(-27);
  await expect(page.getByText('Oops, too loud!')).toBeVisible();
  await captureScreen('noise-meter-loud', ['phone']);
  await pressButton(page, 'Full screen');
  await setLevel(-40);
  await expect(page.getByText('Softly now')).toBeVisible();
  await captureScreen('noise-meter-full-screen', [...FULL_SCREEN_VARIANTS]);
});

test('name picker and group maker', async ({ page, teacher, captureScreen }) => {
  await createClassroom(teacher, { nicknames: NICKNAMES, groupNames: ['Oak', 'Birch'] });
  await openSignedIn(page, teacher, '/tools/name-picker');
  await expect(page.getByText('Whose turn is it?')).toBeVisible();
  await captureScreen('name-picker-ready', ['phone']);
  await pressButton(page, 'Pick a name');
  await expect(page.getByText('It’s your turn,', { exact: true })).toBeVisible();
  await captureScreen('name-picker', [...ALL_VARIANTS]);
  await pressButton(page, 'Award points');
  await pickBehaviour(page, 'Kindness');
  await captureScreen('name-picker-awarded', ['phone']);
  await pressButton(page, 'Full screen');
  await captureScreen('name-picker-full-screen', [...FULL_SCREEN_VARIANTS]);

  await page.goto('/tools/group-maker');
  await expect(page.getByText('Let’s mix it up')).toBeVisible();
  await captureScreen('group-maker-ready', ['phone']);
  await pressButton(page, 'Make groups');
  await captureScreen('group-maker', [...ALL_VARIANTS]);
  await pressButton(page, 'Save as table groups');
  await captureScreen('group-maker-save', ['phone']);
  await openFullScreen(page, 'group-maker');
  await captureScreen('group-maker-full-screen', [...FULL_SCREEN_VARIANTS]);
});

test('group maker with 60 students in pairs', async ({ page, teacher, captureScreen }) => {
  const nicknames = Array.from({ length: 60 }, (_, index) => NICKNAMES[index % NICKNAMES.length]);
  await createClassroom(teacher, { nicknames });
  await openSignedIn(page, teacher, '/tools/group-maker');
  await page.getByRole('radio', { name: 'Group size' }).click();
  for (let size = 5; size > 2; size--) await pressButton(page, 'Smaller groups');
  await pressButton(page, 'Make groups');
  await captureScreen('group-maker-pairs', ['phone', 'projector']);
});

test('wheels and directions', async ({ page, teacher, captureScreen }) => {
  const classroom = await createClassroom(teacher);
  await openSignedIn(page, teacher, '/tools/reward-picker');
  await pressButton(page, 'Spin');
  await expect(page.getByRole('button', { name: 'Spin again' })).toBeVisible();
  await captureScreen('reward-picker', [...ALL_VARIANTS]);
  await pressButton(page, 'Edit list');
  await captureScreen('tool-list-editor', ['phone', 'dark']);
  await pressButton(page, 'Add rewards');
  await captureScreen('tool-list-add', ['phone']);

  const games = [
    'Simon says',
    'Four corners',
    'Charades',
    'Heads down, thumbs up',
    'Bingo',
    'Musical statues',
    'I spy',
  ];
  for (const length of [2, 12, 50]) {
    const items = Array.from({ length }, (_, index) => games[index % games.length]);
    await teacher.sendOperations({ type: 'set_tool_list', classId: classroom.id, kind: 'game', items });
    await openFullScreen(page, 'game-picker');
    await expect(page.getByRole('button', { name: `Spin the wheel: ${items.join(', ')}`, exact: true })).toBeVisible();
    await captureScreen(`game-picker-${length}-items`, ['phone', 'projector']);
  }

  await page.goto('/tools/directions');
  await pressButton(page, 'Next step');
  await captureScreen('directions', [...ALL_VARIANTS]);
  await pressButton(page, 'Full screen');
  await captureScreen('directions-full-screen', [...FULL_SCREEN_VARIANTS]);
});
