import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

import { buildClassroom, buildMember, buildTeacher } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

async function renderLiveDisplay(classroomOverrides = {}) {
  const classrooms = [buildClassroom({ displayToken: 'first', ...classroomOverrides })];
  const app = await renderApp({ path: '/classes/:classId/live-display', classrooms });
  await screen.findByRole('heading', { name: 'Live display' });
  return app;
}

async function replaceLink(user) {
  await user.press(screen.getByRole('button', { name: 'Make a new link' }));
  await user.press(screen.getByRole('button', { name: 'Replace link' }));
}

test('"Copy link" copies the address of the display page', async () => {
  const { user, services } = await renderLiveDisplay();

  await user.press(screen.getByRole('button', { name: 'Copy link' }));

  expect(setStringAsync).toHaveBeenLastCalledWith(`${services.apiUrl}/live/first`);
});

test('"Share link" opens the share sheet with the link', async () => {
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const { user, services } = await renderLiveDisplay();

  await user.press(screen.getByRole('button', { name: 'Share link' }));

  expect(shareSpy).toHaveBeenCalledWith({ message: `${services.apiUrl}/live/first` });
});

test('a drag of the slider saves only its last opacity', async () => {
  const { server } = await renderLiveDisplay();

  for (const opacity of [10, 25, 40]) fireEvent(screen.getByLabelText('Background opacity'), 'valueChange', opacity);

  await waitFor(() => expect(server.operations).toMatchObject([{ type: 'update_classroom', displayOpacity: 40 }]));
});

test('a new link is shown before the next snapshot has it', async () => {
  const { user, server, services } = await renderLiveDisplay();
  server.addRoute('POST /classrooms/:classId/display-token', () => ({ displayToken: 'second' }));

  await replaceLink(user);

  expect(await screen.findByText(`${services.apiUrl}/live/second`)).toBeOnTheScreen();
});

test('offline, making a new link shows an error and keeps the dialog open', async () => {
  const { user, server, changeServer } = await renderLiveDisplay();
  await changeServer(() => server.setOffline(true));

  await replaceLink(user);

  expect(await screen.findByText(/connection/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Replace link' })).toBeEnabled();
});

test('a co-teacher cannot make a new link', async () => {
  await renderLiveDisplay({ members: [buildMember({ teacherId: 'other' }), buildMember({ role: 'coteacher' })] });

  expect(screen.getByText('Only the class’s owner can make a new link.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Make a new link' })).toBeNull();
});

test('a class that has no display token yet offers no link', async () => {
  const { server, classroom, changeServer } = await renderLiveDisplay();
  const unsyncedClassroom = { ...server.getClassroom(classroom.id), version: 99, displayToken: '' };
  server.addRoute('GET /sync', () => ({
    teacher: buildTeacher(),
    classIds: [classroom.id],
    classrooms: [unsyncedClassroom],
    deletedClassrooms: [],
  }));

  await changeServer(() => server.broadcastEvent({ type: 'sync_required' }));

  expect(await screen.findByText('The link is on its way')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Copy link' })).toBeNull();
});
