import { range } from 'es-toolkit';

import { BOARD_LAYOUT_OPTIONS, type BoardLayout } from '@/domain/boardLayout';
import type { Classroom } from '@/domain/types';

import { buildClassroom, buildGroup, buildStudent } from '../../../test/builders';
import { buildBoardDocument, buildBoardPages } from './boardDocument';

function buildPages(classroom: Classroom, layout: BoardLayout) {
  return buildBoardPages(classroom, { layout, sort: 'name', paperSize: 'A4', today: '2026-06-08' });
}

function renderBoard(classroom: Classroom, layout: BoardLayout) {
  return buildBoardDocument(buildPages(classroom, layout), { fonts: {}, images: {} }).html;
}

function buildFullClassroom(groupCount: number) {
  const groups = range(groupCount).map(() => buildGroup());
  const students = range(60).map((index) =>
    buildStudent({ nickname: `S${index}`, groupId: groups[index % groupCount].id }),
  );
  return buildClassroom({ groups, students });
}

describe.each(BOARD_LAYOUT_OPTIONS)('$label', ({ value: layout }) => {
  test('names with markup stay text', () => {
    const group = buildGroup({ name: '<Sam>' });
    const student = buildStudent({ nickname: '<Sam>', groupId: group.id });

    const html = renderBoard(buildClassroom({ name: '<Sam>', groups: [group], students: [student] }), layout);

    expect(html).toContain('&lt;Sam&gt;');
    expect(html).not.toContain('<Sam>');
  });

  test('shows earned points, not the balance', () => {
    const classroom = buildClassroom({ students: [buildStudent({ earnedPoints: 39, spentPoints: 15 })] });

    expect(renderBoard(classroom, layout)).toContain('>39<');
  });

  test('leaves deleted students out', () => {
    const classroom = buildClassroom({ students: [buildStudent(), buildStudent({ nickname: 'Zed', archived: true })] });

    expect(renderBoard(classroom, layout)).not.toContain('Zed');
  });

  test('holds each of 60 students once', () => {
    const nicknames = renderBoard(buildFullClassroom(7), layout).match(/>S\d+</g);

    expect(nicknames).toHaveLength(60);
    expect(new Set(nicknames).size).toBe(60);
  });
});

test('group columns that do not fit continue on another page', () => {
  expect(buildPages(buildFullClassroom(7), 'groups').pages).toHaveLength(2);
});
