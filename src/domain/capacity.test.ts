import { buildBehaviour, buildClassroom, buildStudent } from '../../test/builders';
import { getCapacityError } from './capacity';

const repeat = (count, build) => Array.from({ length: count }, () => build());

test('students who exactly fill the class fit', () => {
  expect(getCapacityError(buildClassroom({ students: repeat(58, buildStudent) }), 'students', 2)).toBeUndefined();
});

test('the error names the limit and the excess', () => {
  expect(getCapacityError(buildClassroom({ students: repeat(58, buildStudent) }), 'students', 5)).toBe(
    'A class can have up to 60 students. There’s room for 2, so leave out 3.',
  );
});

test('deleted students do not count', () => {
  const students = repeat(60, () => buildStudent({ archived: true }));

  expect(getCapacityError(buildClassroom({ students }), 'students')).toBeUndefined();
});

test('archived behaviours count', () => {
  const behaviours = repeat(100, () => buildBehaviour({ archived: true }));

  expect(getCapacityError(buildClassroom({ behaviours }), 'behaviours')).toMatch('up to 100 behaviours');
});
