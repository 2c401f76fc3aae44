import { buildClassroom, buildGroup, buildStudent } from '../../test/builders';
import { getGroupColumns, parseBoardOptions } from './boardLayout';

test.each([{}, { layout: 'podium', sort: 'constructor' }])('the params %j give the alphabetical grid', (params) => {
  expect(parseBoardOptions(params)).toEqual({ layout: 'grid', sort: 'name' });
});

test('group columns leave out empty groups and end with the ungrouped students', () => {
  const [emptyGroup, group] = [buildGroup(), buildGroup()];
  const [ana, ben] = [buildStudent(), buildStudent({ nickname: 'Ben', groupId: group.id })];
  const classroom = buildClassroom({ groups: [emptyGroup, group], students: [ana, ben] });

  expect(getGroupColumns(classroom, 'name')).toEqual([
    { group, students: [ben] },
    { group: null, students: [ana] },
  ]);
});
