import { screen, waitFor } from '@testing-library/react-native';

import { buildClassroom, buildStudent } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';
import { addReportRoutes } from '../../../test/reportRoutes';

const ana = buildStudent({ earnedPoints: 5 });
const ben = buildStudent({ nickname: 'Ben', earnedPoints: 3 });
const deletedStudent = buildStudent({ nickname: 'Cal', archived: true });
const ANA_REPORT = expect.objectContaining({ title: 'Ana report', html: expect.stringContaining('Well done, Ana!') });

function renderReport(student = ana) {
  return renderApp({
    path: `/classes/:classId/reports/${student.id}`,
    classrooms: [buildClassroom({ students: [ben, ana, deletedStudent] })],
    configureServer: addReportRoutes,
  });
}

test('names the student’s top behaviour', async () => {
  await renderReport();

  expect(await screen.findByRole('heading', { name: 'Ana shines at Kindness' })).toBeOnTheScreen();
});

test('moves to the next student', async () => {
  const { user } = await renderReport();

  await user.press(await screen.findByRole('button', { name: 'Next student' }));

  expect(await screen.findByRole('heading', { name: '3 points this week' })).toBeOnTheScreen();
});

test('shows none of the previous student’s figures while the next cannot be loaded', async () => {
  const { user, server } = await renderReport();
  await screen.findByRole('heading', { name: '5 points this week' });
  server.setOffline(true);

  await user.press(screen.getByRole('button', { name: 'Next student' }));

  await screen.findByRole('heading', { name: 'These figures need a connection' });
  expect(screen.queryByText(/Ana|5 points/)).not.toBeOnTheScreen();
});

test.each([
  ['Print', 'printDocument'],
  ['Share PDF', 'sharePdf'],
] as const)('"%s" hands the report to the printer', async (label, method) => {
  const { user, services } = await renderReport();

  await user.press(await screen.findByRole('button', { name: label }));

  await waitFor(() => expect(services.printer[method]).toHaveBeenCalledWith(ANA_REPORT));
});

test('"Email" drafts a message with the figures and the report', async () => {
  const { user, services } = await renderReport();

  await user.press(await screen.findByRole('button', { name: 'Email' }));

  await waitFor(() =>
    expect(services.printer.composeEmail).toHaveBeenCalledWith({
      subject: expect.stringMatching(/^Ana’s report/),
      body: expect.stringContaining('- Kindness: 5'),
      attachment: ANA_REPORT,
    }),
  );
});

test('a failure to print is shown', async () => {
  const { user, services } = await renderReport();
  jest.mocked(services.printer.printDocument).mockRejectedValueOnce(new Error('The job failed'));

  await user.press(await screen.findByRole('button', { name: 'Print' }));

  expect(await screen.findByRole('alert')).toHaveTextContent(/We couldn’t start printing/);
});

test('a deleted student has no report', async () => {
  await renderReport(deletedStudent);

  expect(await screen.findByRole('heading', { name: 'This student isn’t in the class' })).toBeOnTheScreen();
});
