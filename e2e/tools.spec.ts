import { expectBalance, getButton, getTile, pickBehaviour } from './support/board';
import { createClassroom, expect, openSignedIn, test } from './support/fixtures';
import { recordPlayedSounds } from './support/playedSounds';

test('the timer keeps running while points are awarded, and sounds at zero', async ({ page, teacher }) => {
  const classroom = await createClassroom(teacher);
  const getPlayedSoundIds = await recordPlayedSounds(page);
  await page.clock.install();
  await openSignedIn(page, teacher, `/classes/${classroom.id}`);
  await getButton(page, 'Class menu').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Tools/ })
    .click();
  await page.getByRole('button', { name: /^Timer/ }).click();
  await getButton(page, 'Start').click();
  await page.goBack();
  await page.goBack();

  await getTile(page, 'Ana').click();
  await pickBehaviour(page, 'Kindness');
  await expectBalance(page, 'Ana', 2);
  await expect.poll(getPlayedSoundIds).toEqual(['chime']);
  await page.clock.fastForward('05:00');

  await expect(getButton(page, 'Open timer, Time’s up!')).toBeVisible();
  await expect.poll(getPlayedSoundIds).toEqual(['chime', 'birdsong']);
});

test('the wheel stops with the announced winner under its pointer', async ({ page, teacher }) => {
  const classroom = await createClassroom(teacher);
  const items = Array.from({ length: 50 }, (_, index) => `Game ${index}`);
  await teacher.sendOperations({ type: 'set_tool_list', classId: classroom.id, kind: 'game', items });
  await openSignedIn(page, teacher, '/tools/game-picker');

  await getButton(page, 'Spin').click();

  const winner = await page.getByRole('heading', { name: /^Game \d+$/ }).innerText();
  const wheel = page.getByTestId('wheel-face');
  const wheelBox = (await wheel.boundingBox())!;
  const labelBox = (await wheel.getByText(winner, { exact: true }).boundingBox())!;
  const offsetX = labelBox.x + labelBox.width / 2 - (wheelBox.x + wheelBox.width / 2);
  const offsetY = wheelBox.y + wheelBox.height / 2 - (labelBox.y + labelBox.height / 2);
  expect(Math.abs(Math.atan2(offsetX, offsetY))).toBeLessThan(Math.PI / items.length);
});

test('a list edited offline reaches another device after reconnecting', async ({ page, teacher, openDevice }) => {
  await createClassroom(teacher);
  const otherPage = await openDevice();
  await openSignedIn(otherPage, teacher, '/tools/reward-picker');
  await openSignedIn(page, teacher, '/tools/reward-picker');
  await getButton(page, 'Edit list').click();
  await page.context().setOffline(true);

  await getButton(page, 'Add rewards').click();
  await page.getByLabel('One reward on each line').fill('Pyjama day');
  await getButton(page, 'Add to the list').click();
  await page.context().setOffline(false);

  await expect(otherPage.getByTestId('wheel-face').getByText('Pyjama day')).toBeVisible();
});

test('leaving the browser’s full screen also leaves the tool’s', async ({ page, teacher }) => {
  await openSignedIn(page, teacher, '/tools/stopwatch');
  await getButton(page, 'Full screen').click();
  await page.waitForFunction(() => document.fullscreenElement);

  await page.evaluate(() => document.exitFullscreen());

  await expect(getButton(page, 'Full screen')).toBeVisible();
});

test('the name picker keeps the keyboard’s focus for the next pick', async ({ page, teacher }) => {
  await createClassroom(teacher);
  await openSignedIn(page, teacher, '/tools/name-picker');

  await getButton(page, 'Pick a name').press('Enter');

  await expect(getButton(page, 'Pick again')).toBeFocused();
});
