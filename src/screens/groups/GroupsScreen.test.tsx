import { screen, waitFor } from '@testing-library/react-native';

import { buildClassroom, buildGroup, buildStudent } from '../../../test/builders';
import { fillField, pressControl } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

const path = '/classes/:classId/groups';
const oak = buildGroup({ name: 'Oak' });
const birch = buildGroup({ name: 'Birch' });
const students = [buildStudent({ groupId: oak.id }), buildStudent({ nickname: 'Ben', groupId: birch.id })];
const renderGroups = () => renderApp({ path, classrooms: [buildClassroom({ groups: [oak, birch], students })] });
const getGroupIds = (server, classroom) => server.getClassroom(classroom.id).students.map(({ groupId }) => groupId);

test('creates a group with a name, a colour and students', async () => {
  const { server, classroom } = await renderApp({ path });

  await pressControl('Add group');
  await fillField('Name', 'Foxes');
  await pressControl('Teal', 'radio');
  await pressControl('Ben', 'checkbox');
  await pressControl('Save');

  expect(await screen.findByRole('button', { name: 'Foxes, 1 student' })).toBeOnTheScreen();
  await waitFor(() => expect(server.getClassroom(classroom.id).groups).toMatchObject([{ colour: 'teal' }]));
});

test('editing a group moves the ticked students in and the unticked ones out', async () => {
  const { server, classroom } = await renderGroups();

  await pressControl('Oak, 1 student');
  await pressControl('Ana', 'checkbox');
  await pressControl('Ben, in Birch', 'checkbox');
  await pressControl('Save');

  await waitFor(() => expect(getGroupIds(server, classroom)).toEqual([null, oak.id]));
});

test('an unticked student stays in the group that another device moved them to meanwhile', async () => {
  const { server, teacher, classroom, changeServer } = await renderGroups();
  const move = { type: 'update_student', classId: classroom.id, studentId: students[0].id, groupId: birch.id };

  await pressControl('Oak, 1 student');
  await pressControl('Ana', 'checkbox');
  await pressControl('Ben, in Birch', 'checkbox');
  await changeServer(() => server.executeOperations(teacher.id, [move]));
  await pressControl('Save');

  await waitFor(() => expect(getGroupIds(server, classroom)).toEqual([birch.id, oak.id]));
});

test('deleting a group keeps its students', async () => {
  const { server, classroom } = await renderGroups();

  await pressControl('Oak, 1 student');
  await pressControl('Delete');
  await pressControl('Delete group');

  await waitFor(() => expect(getGroupIds(server, classroom)).toEqual([null, birch.id]));
});

test('a 21st group is refused with the limit', async () => {
  await renderApp({ path, classrooms: [buildClassroom({ groups: Array.from({ length: 20 }, () => buildGroup()) })] });

  await pressControl('Add group');

  expect(await screen.findByText(/up to 20 groups/)).toBeOnTheScreen();
});
