import { buildBehaviour, buildClassroom } from '../../test/builders';
import { describeComparison, getBehaviourTotals, getStudentTotals } from './stats';

test('an archived behaviour keeps its points', () => {
  const behaviour = buildBehaviour({ archived: true });
  const classroom = buildClassroom({ behaviours: [buildBehaviour(), behaviour] });

  expect(getBehaviourTotals(classroom, [{ behaviourId: behaviour.id, points: 4 }])).toEqual([{ behaviour, points: 4 }]);
});

test('a student without points is listed with zero', () => {
  const classroom = buildClassroom();

  const totals = getStudentTotals(classroom, [{ studentId: classroom.students[1].id, points: 4 }]);

  expect(totals.map(({ points }) => points)).toEqual([0, 4]);
});

test.each([
  [20, '5 more than last week'],
  [10, 'Last week: 15'],
])('%d points after a week of 15 read "%s"', (points, expected) => {
  expect(describeComparison({ range: 'this-week', from: '2026-06-08', points, previousPoints: 15 })).toBe(expected);
});
