import { buildBatch, buildClassroom, buildGroup, buildStudent } from '../../test/builders';
import { findBatchGroup, formatGroupName } from './awards';

const oak = buildGroup({ name: 'Oak' });
const ana = buildStudent({ groupId: oak.id });
const ben = buildStudent({ nickname: 'Ben' });
const classroom = buildClassroom({ groups: [oak], students: [ana, ben] });

test.each([
  ['Oak', 'Oak table'],
  ['Table 1', 'Table 1'],
  ['Red team', 'Red team'],
  ['Rowan', 'Rowan table'],
])('the group "%s" is called "%s"', (name, expectedName) => {
  expect(formatGroupName(buildGroup({ name }))).toBe(expectedName);
});

test('a group award belongs to the group of its students', () => {
  expect(findBatchGroup(classroom, buildBatch({ scope: 'group', studentIds: [ana.id] }))).toBe(oak);
});

test('a group award to students of different groups belongs to none', () => {
  expect(findBatchGroup(classroom, buildBatch({ scope: 'group', studentIds: [ana.id, ben.id] }))).toBeUndefined();
});
