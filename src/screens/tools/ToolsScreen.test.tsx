import { screen } from '@testing-library/react-native';

import { buildClassroom, buildTeacher } from '../../../test/builders';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';
import { TOOLS } from './toolCatalogue';

const TOOL_TITLES = Object.values(TOOLS).map((tool) => tool.title);
const openTool = (title) => pressButton(new RegExp(`^${title},`));

test.each(TOOL_TITLES)('%s has a full-screen view', async (title) => {
  await renderApp({ path: '/tools' });
  await openTool(title);

  await pressButton('Full screen');

  expect(screen.getByRole('button', { name: 'Exit full screen' })).toBeOnTheScreen();
});

test.each(TOOL_TITLES)('%s shows the paywall after the trial', async (title) => {
  await renderApp({ path: '/tools', teacher: buildTeacher({ trialEndsAt: '2020-01-01T00:00:00Z' }) });

  await openTool(title);

  expect(screen.getByText(/^Subscribe to give points and use the tools/)).toBeOnTheScreen();
});

test('a tool uses the class chosen in the switcher', async () => {
  await renderApp({ path: '/tools', classrooms: [buildClassroom(), buildClassroom({ name: '5A' })] });

  await pressButton('4B, change class');
  await pressButton(/^5A/, 'radio');
  await openTool('Group maker');

  expect(screen.getByText('5A · 2 here today')).toBeOnTheScreen();
});

test('a tool opened from a class uses that class', async () => {
  const secondClassroom = buildClassroom({ name: '5A' });
  await renderApp({ path: `/classes/${secondClassroom.id}/tools`, classrooms: [buildClassroom(), secondClassroom] });

  await openTool('Group maker');

  expect(screen.getByText('5A · 2 here today')).toBeOnTheScreen();
});

test('a tool that needs a class leads to creating one', async () => {
  await renderApp({ path: '/tools/reward-picker', classrooms: [] });

  await pressButton('Create a class');

  expect(screen.getByRole('heading', { name: 'New class' })).toBeOnTheScreen();
});

test('a tool that needs students leads to adding them', async () => {
  await renderApp({ path: '/tools/name-picker', classrooms: [buildClassroom({ students: [] })] });

  await pressButton('Add students');

  expect(screen.getByRole('heading', { name: 'Add students' })).toBeOnTheScreen();
});
