import { screen, waitForElementToBeRemoved } from '@testing-library/react-native';

import type { Classroom } from '@/domain/types';

import { buildClassroom } from './builders';
import { renderApp } from './renderApp';

type BoardOptions = Parameters<typeof renderApp>[0];

/** Renders the Class Board of `classroom`. `press(name)` presses the control with that accessible name. */
export async function renderBoard(classroom: Classroom = buildClassroom(), options: BoardOptions = {}) {
  const app = await renderApp({ path: '/classes/:classId', classrooms: [classroom], ...options });
  await screen.findByRole('button', { name: 'Class menu' });

  async function press(name: string | RegExp, role = 'button') {
    await app.user.press(await screen.findByRole(role, { name }));
  }

  async function awardKindness(buttonName: string | RegExp) {
    await press(buttonName);
    await press('Kindness, 2 points');
  }

  async function closeSheet() {
    await press('Close');
    await waitForElementToBeRemoved(() => screen.queryByLabelText('Close'));
  }

  return { ...app, press, closeSheet, awardKindness };
}

/** Returns the tiles' accessible names in their order on the board, such as "Ana, 2 points". */
export function getTileLabels(): string[] {
  return screen.root
    .findAll((node) => typeof node.type === 'string' && String(node.props.nativeID).startsWith('student-tile-'))
    .map((tile) => tile.props.accessibilityLabel);
}
