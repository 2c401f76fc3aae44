import { buildBatch, buildClassroom, buildGroup, buildStudent } from '../../../test/builders';
import { buildCelebration } from './celebrations';

const group = buildGroup({ name: 'Oak' });
const students = ['Ana', 'Ben', 'Cy'].map((nickname) => buildStudent({ nickname, groupId: group.id }));

test.each([
  ['student', 1, 'Well done, Ana!'],
  ['student', 2, 'Well done, Ana and Ben!'],
  ['student', 3, 'Well done, all 3 of you!'],
  ['group', 3, 'Well done, Oak table!'],
  ['class', 3, 'Well done, everyone!'],
] as const)('a %s award to %i reads "%s"', (scope, studentCount, expectedHeadline) => {
  const batch = buildBatch({ scope, studentIds: students.slice(0, studentCount).map(({ id }) => id) });
  const classroom = buildClassroom({ groups: [group], students, recentBatches: [batch] });

  expect(buildCelebration(classroom, batch.id).headline).toBe(expectedHeadline);
});
