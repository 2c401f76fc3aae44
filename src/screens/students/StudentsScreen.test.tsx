import { screen, waitFor } from '@testing-library/react-native';

import { buildClassroom, buildGroup, buildStudent } from '../../../test/builders';
import { fillField, pressControl } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

const path = '/classes/:classId/students';

test('edits a student’s nickname, avatar and group', async () => {
  const group = buildGroup();
  const { server, classroom } = await renderApp({ path, classrooms: [buildClassroom({ groups: [group] })] });

  await pressControl(/^Ana,/);
  await fillField('Nickname', 'Annie');
  await pressControl('Otter', 'radio');
  await pressControl('Blue', 'radio');
  await pressControl('Oaks', 'radio');
  await pressControl('Save');

  const expected = { nickname: 'Annie', avatarId: 'otter-3', groupId: group.id };
  await waitFor(() => expect(server.getClassroom(classroom.id).students[0]).toMatchObject(expected));
  expect(await screen.findByRole('button', { name: /^Annie,/ })).toBeOnTheScreen();
});

test('an edit leaves alone the fields that another device changed meanwhile', async () => {
  const { server, teacher, classroom, changeServer } = await renderApp({ path });
  const update = { type: 'update_student', classId: classroom.id, studentId: classroom.students[0].id };

  await pressControl(/^Ana,/);
  await changeServer(() => server.executeOperations(teacher.id, [{ ...update, avatarId: 'bee-4' }]));
  await fillField('Nickname', 'Annie');
  await pressControl('Save');

  const expected = { nickname: 'Annie', avatarId: 'bee-4' };
  await waitFor(() => expect(server.getClassroom(classroom.id).students[0]).toMatchObject(expected));
});

test('an edit is saved although another device deleted the chosen group meanwhile', async () => {
  const group = buildGroup();
  const classrooms = [buildClassroom({ groups: [group] })];
  const { server, teacher, classroom, changeServer } = await renderApp({ path, classrooms });
  const deletion = { type: 'delete_group', classId: classroom.id, groupId: group.id };

  await pressControl(/^Ana,/);
  await fillField('Nickname', 'Annie');
  await pressControl('Oaks', 'radio');
  await changeServer(() => server.executeOperations(teacher.id, [deletion]));
  await pressControl('Save');

  const expected = { nickname: 'Annie', groupId: null };
  await waitFor(() => expect(server.getClassroom(classroom.id).students[0]).toMatchObject(expected));
});

test('a nickname of 21 characters gets a message', async () => {
  await renderApp({ path });

  await pressControl(/^Ana,/);
  await fillField('Nickname', 'A'.repeat(21));
  await pressControl('Save');

  expect(await screen.findByText('Use 20 characters or fewer')).toBeOnTheScreen();
});

test('a nickname that a classmate has is pointed out', async () => {
  await renderApp({ path });

  await pressControl(/^Ana,/);
  await fillField('Nickname', 'Ben');

  expect(screen.getByText('There’s another Ben')).toBeOnTheScreen();
});

test('a deleted student is restored with their points', async () => {
  await renderApp({ path, classrooms: [buildClassroom({ students: [buildStudent({ earnedPoints: 4 })] })] });

  await pressControl(/^Ana,/);
  await pressControl('Delete Ana');
  await pressControl('Delete student');
  await pressControl('Restore Ana');

  expect(await screen.findByRole('button', { name: 'Ana, 4 points' })).toBeOnTheScreen();
});

test('restoring a student into a full class is refused with the limit', async () => {
  const students = [
    ...Array.from({ length: 60 }, () => buildStudent()),
    buildStudent({ nickname: 'Zed', archived: true }),
  ];
  const { server } = await renderApp({ path, classrooms: [buildClassroom({ students })] });

  await pressControl('Restore Zed');

  expect(await screen.findByText(/up to 60 students/)).toBeOnTheScreen();
  expect(server.operations).toEqual([]);
});
