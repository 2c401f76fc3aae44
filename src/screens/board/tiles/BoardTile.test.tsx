import { waitFor } from '@testing-library/react-native';
import { range, uniq } from 'es-toolkit';

import { StudentTile } from '@/components/students/StudentTile';

import { renderBoard } from '../../../../test/board';
import { buildClassroom, buildStudent } from '../../../../test/builders';

jest.mock('@/components/students/StudentTile', () => ({
  StudentTile: jest.fn(jest.requireActual('@/components/students/StudentTile').StudentTile),
}));

test('an award and its sync render only the tile that changed, out of 60', async () => {
  const students = range(60).map((index) => buildStudent({ nickname: `Student ${index}`, sortOrder: index }));
  const { awardKindness, server } = await renderBoard(buildClassroom({ students }));
  jest.mocked(StudentTile).mockClear();

  await awardKindness('Student 7, 0 points');
  await waitFor(() => expect(server.operations).toHaveLength(1));

  const renderedNicknames = jest.mocked(StudentTile).mock.calls.map(([{ student }]) => student.nickname);
  expect(uniq(renderedNicknames)).toEqual(['Student 7']);
});
