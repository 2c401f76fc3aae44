import { buildClassroom, buildGroup } from '../../../test/builders';
import { buildTableGroupOperations } from './tableGroups';

const createId = () => 'new-group';
const oak = buildGroup({ name: 'Oak' });

test('existing table groups are reused in order, and the surplus ones deleted', () => {
  const birch = buildGroup({ name: 'Birch' });

  expect(buildTableGroupOperations(buildClassroom({ groups: [oak, birch] }), [['ana']], createId)).toMatchObject([
    { type: 'delete_group', groupId: birch.id },
    { type: 'update_student', studentId: 'ana', groupId: oak.id },
  ]);
});

test('a new table group does not take a name that is in use', () => {
  const classroom = buildClassroom({ groups: [buildGroup({ name: 'group 2' })] });

  expect(buildTableGroupOperations(classroom, [[], [], []], createId)).toMatchObject([
    { type: 'create_group', name: 'Group 3' },
    { type: 'create_group', name: 'Group 4' },
  ]);
});
