import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { buildTeacher, TEACHER_ID } from '../../test/builders';
import { applyOperation } from './applyOperation';

// The server's tests run the same files.
const VECTOR_DIRECTORY = path.join(__dirname, '../../test/operation-vectors');

describe.each(readdirSync(VECTOR_DIRECTORY))('%s', (fileName) => {
  const json = readFileSync(path.join(VECTOR_DIRECTORY, fileName), 'utf8');
  const { setupOperations, vectors } = JSON.parse(json.replaceAll('$teacherId', TEACHER_ID));

  test.each(vectors)('$name', ({ operations, expected }) => {
    const { teacher, classrooms, deletedClassrooms } = [...setupOperations, ...operations].reduce(
      (data, operation) => applyOperation(data, operation, new Date().toISOString()),
      { teacher: buildTeacher(), classrooms: [], deletedClassrooms: [], restorableClassrooms: [] },
    );

    expect({ teacher, deletedClassrooms, classroom: classrooms[0] ?? null }).toMatchObject(expected);
  });
});
