import { screen, waitFor } from '@testing-library/react-native';

import { ApiError } from '../../../dev/inMemoryServer/http';
import { buildAwardOperation, buildClassroom, buildStudent, buildTeacher } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';
import { addReportRoutes } from '../../../test/reportRoutes';

function renderStats(options: Parameters<typeof renderApp>[0] = {}) {
  const students = [buildStudent({ earnedPoints: 5 }), buildStudent({ nickname: 'Ben', earnedPoints: 3 })];
  return renderApp({
    path: '/classes/:classId/stats',
    classrooms: [buildClassroom({ students })],
    configureServer: addReportRoutes,
    ...options,
  });
}

function findBar(points: number) {
  return screen.findByRole('img', { name: new RegExp(`: ${points} points$`) });
}

test('shows the points by day', async () => {
  await renderStats();

  expect(await findBar(8)).toBeOnTheScreen();
});

test('the chart can be read as a list', async () => {
  const { user } = await renderStats();

  await user.press(await screen.findByRole('button', { name: 'Show as a list' }));

  expect(screen.getAllByRole('listitem').at(-1)).toHaveTextContent(/day \d+ \w+8$/);
});

test('shows the points by behaviour', async () => {
  const { user } = await renderStats();

  await user.press(await screen.findByRole('radio', { name: 'By behaviour' }));

  expect(screen.getByLabelText('Kindness: 8 points')).toBeOnTheScreen();
});

test('a student’s row opens their report for the same range', async () => {
  const { user } = await renderStats();
  await user.press(await screen.findByRole('radio', { name: 'All time' }));
  await user.press(await screen.findByRole('radio', { name: 'By student' }));

  await user.press(screen.getByRole('button', { name: /^Ben, 3 points/ }));

  expect(await screen.findByRole('heading', { name: '3 points so far' })).toBeOnTheScreen();
});

test('follows an award from another device', async () => {
  const { server, teacher, classroom, changeServer } = await renderStats();
  await findBar(8);

  await changeServer(() => server.executeOperations(teacher.id, [buildAwardOperation(classroom)]));

  expect(await findBar(10)).toBeOnTheScreen();
});

test('includes an award that was queued offline', async () => {
  const { user, server, restartApp } = await renderStats({ path: '/classes/:classId' });
  server.setOffline(true);
  await user.press(await screen.findByRole('button', { name: 'Ana, 5 points' }));
  await user.press(await screen.findByRole('button', { name: 'Kindness, 2 points' }));
  await restartApp('/classes/:classId/stats');
  await screen.findByRole('heading', { name: 'These figures need a connection' });

  server.setOffline(false);
  await user.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await findBar(10)).toBeOnTheScreen();
});

test('after a restart offline, shows the last figures with their time', async () => {
  const { server, restartApp } = await renderStats();
  await findBar(8);

  server.setOffline(true);
  await restartApp();

  expect(await screen.findByText(/^Last updated: \w+ at \d+:\d\d$/)).toBeOnTheScreen();
  expect(await findBar(8)).toBeOnTheScreen();
});

test('says so when the server fails', async () => {
  await renderStats({
    configureServer: (server) =>
      server.addRoute('GET /classrooms/:classId/stats', () => {
        throw new ApiError(500, 'internal_error');
      }),
  });

  expect(await screen.findByRole('heading', { name: 'We couldn’t load these figures' })).toBeOnTheScreen();
});

test('stays viewable after the trial', async () => {
  await renderStats({ teacher: buildTeacher({ trialEndsAt: '2020-01-01T00:00:00Z' }) });

  expect(await findBar(8)).toBeOnTheScreen();
});

test('"to notice today" opens the board on those students', async () => {
  const { user } = await renderStats();

  await user.press(await screen.findByRole('button', { name: /^2 to notice today/ }));

  expect(await screen.findByRole('radio', { name: /^Not yet today/ })).toBeChecked();
});

test('"Print all reports" prints one document with a page for each student', async () => {
  const { user, services } = await renderStats();

  await user.press(await screen.findByRole('button', { name: /^Print all reports/ }));

  await waitFor(() => expect(services.printer.printDocument).toHaveBeenCalledTimes(1));
  const [{ html }] = jest.mocked(services.printer.printDocument).mock.calls[0];
  const pages = html.split('class="page"').slice(1);
  expect(pages.map((page) => page.match(/Ana|Ben/g))).toEqual([['Ana'], ['Ben']]);
});

test('shares the server’s export', async () => {
  const content = new ArrayBuffer(3);
  const { user, server, services } = await renderStats();
  server.addRoute('GET /classrooms/:classId/export', () => content);

  await user.press(await screen.findByRole('button', { name: /^Export as a spreadsheet/ }));

  await waitFor(() =>
    expect(services.printer.shareCsv).toHaveBeenCalledWith(expect.stringMatching(/^4B points/), expect.anything()),
  );
});

test('an export without a connection shows an error', async () => {
  const { user, server } = await renderStats();
  await findBar(8);
  server.setOffline(true);

  await user.press(screen.getByRole('button', { name: /^Export as a spreadsheet/ }));

  expect(await screen.findByRole('alert')).toHaveTextContent(/We couldn’t export this class/);
});
