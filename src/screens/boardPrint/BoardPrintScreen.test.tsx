import { screen, waitFor } from '@testing-library/react-native';
import { WebView } from 'react-native-webview';

import { buildClassroom, buildGroup, buildStudent } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';

const oaks = buildGroup();
const students = [buildStudent({ groupId: oaks.id }), buildStudent({ nickname: 'Ben', earnedPoints: 3 })];

async function renderBoardPrint() {
  const app = await renderApp({
    path: '/classes/:classId/print',
    classrooms: [buildClassroom({ students, groups: [oaks] })],
  });
  await screen.findByRole('img', { name: 'Preview of 4B points' });
  return app;
}

function getPreviewHtml(): string {
  return screen.UNSAFE_getByType(WebView).props.source.html;
}

test('prints the document that the preview shows', async () => {
  const { user, services } = await renderBoardPrint();

  await user.press(screen.getByRole('button', { name: 'Print' }));

  await waitFor(() =>
    expect(services.printer.printDocument).toHaveBeenCalledWith(expect.objectContaining({ html: getPreviewHtml() })),
  );
});

test('sorting by points reorders the preview', async () => {
  const { user } = await renderBoardPrint();

  await user.press(screen.getByRole('radio', { name: 'Most points' }));

  expect(getPreviewHtml().match(/Ana|Ben/g)).toEqual(['Ben', 'Ana']);
});

test('shares a PDF on the chosen paper', async () => {
  const { user, services } = await renderBoardPrint();
  await user.press(screen.getByRole('radio', { name: 'A4' }));

  await user.press(screen.getByRole('button', { name: 'Share PDF' }));

  await waitFor(() =>
    expect(services.printer.sharePdf).toHaveBeenCalledWith(
      expect.objectContaining({ pageSize: { width: 842, height: 595 } }),
    ),
  );
});

test('the layout is remembered after a restart', async () => {
  const { user, restartApp } = await renderBoardPrint();
  await user.press(screen.getByRole('radio', { name: 'Leaderboard' }));

  await restartApp();

  expect(await screen.findByRole('radio', { name: 'Leaderboard' })).toBeChecked();
});

test('Present opens in the chosen layout', async () => {
  const { user } = await renderBoardPrint();
  await user.press(screen.getByRole('radio', { name: 'Group columns' }));

  await user.press(screen.getByRole('button', { name: 'Present' }));

  expect(await screen.findByRole('heading', { name: 'Oaks' })).toBeOnTheScreen();
});

test('a class without students offers to add them', async () => {
  await renderApp({ path: '/classes/:classId/print', classrooms: [buildClassroom({ students: [] })] });

  expect(await screen.findByRole('button', { name: 'Add students' })).toBeOnTheScreen();
});
