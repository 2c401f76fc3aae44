import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { buildClassroom } from '../../../../test/builders';
import { pressButton } from '../../../../test/pressButton';
import { renderApp } from '../../../../test/renderApp';

let app;

beforeEach(async () => {
  const classroom = buildClassroom({ toolLists: [{ kind: 'directions', items: ['Sit', 'Read'] }] });
  app = await renderApp({ path: '/tools/directions', classrooms: [classroom] });
});

function expectStoredSteps(steps) {
  return waitFor(() => expect(app.server.getClassroom(app.classroom.id).toolLists[0].items).toEqual(steps));
}

test('Next step shows the next step large', async () => {
  await pressButton('Next step');

  expect(screen.getByRole('heading', { name: 'Read' })).toBeOnTheScreen();
});

test('finishing the last step says that all are done', async () => {
  await pressButton('Step 2: Read');
  await pressButton('Finish');

  expect(screen.getByRole('heading', { name: /^All done/ })).toBeOnTheScreen();
});

describe('the editor', () => {
  beforeEach(() => pressButton('Edit'));

  test('adds each pasted line as a step', async () => {
    await pressButton('Add steps');
    await fireEventAsync.changeText(screen.getByLabelText('One step on each line'), '1. Write\n2. Share');
    await pressButton('Add to the list');

    await expectStoredSteps(['Sit', 'Read', 'Write', 'Share']);
  });

  test('changes a step', async () => {
    await pressButton('Edit Sit');
    await fireEventAsync.changeText(screen.getByLabelText('Step'), ' Sit  down ');
    await pressButton('Save');

    await expectStoredSteps(['Sit down', 'Read']);
  });

  test('reorders the steps', async () => {
    await pressButton('Move with arrows');
    await pressButton('Move Read up');

    await expectStoredSteps(['Read', 'Sit']);
  });

  test('restores a removed step at its index', async () => {
    await pressButton('Remove Sit');
    await expectStoredSteps(['Read']);

    await pressButton('Undo');

    await expectStoredSteps(['Sit', 'Read']);
  });

  test('returns to the steps on Back', async () => {
    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Sit' })).toBeOnTheScreen();
  });
});
