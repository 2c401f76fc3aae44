import { buildClassroom, buildStudent } from '../../test/builders';
import { getBalance, getDeficit, getTotalEarnedPoints } from './points';

test('the balance is earned minus spent', () => {
  const student = buildStudent({ earnedPoints: 5, spentPoints: 3 });

  expect([getBalance(student), getDeficit(student)]).toEqual([2, 0]);
});

test('spending more than was earned is a deficit, not a negative balance', () => {
  const student = buildStudent({ earnedPoints: 1, spentPoints: 3 });

  expect([getBalance(student), getDeficit(student)]).toEqual([0, 2]);
});

test("a class's total includes spent points and leaves out archived students", () => {
  const students = [
    buildStudent({ earnedPoints: 5, spentPoints: 5 }),
    buildStudent({ earnedPoints: 7, archived: true }),
  ];

  expect(getTotalEarnedPoints(buildClassroom({ students }))).toBe(5);
});
