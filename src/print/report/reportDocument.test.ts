import { range } from 'es-toolkit';

import { buildReportContent } from '@/domain/reportContent';
import type { Classroom, StudentReport } from '@/domain/types';

import { buildBehaviour, buildClassroom, buildReward, buildStudent } from '../../../test/builders';
import { buildStudentReport } from '../../../test/reportRoutes';
import { buildReportDocument } from './reportDocument';

const TODAY = '2026-06-08';

function renderReport(classroom: Classroom, overrides: Partial<StudentReport> = {}, teacherName = 'Ms Rivera') {
  const [student] = classroom.students;
  const content = buildReportContent({
    classroom,
    student,
    report: { ...buildStudentReport(classroom, student, TODAY), ...overrides },
    range: 'this-week',
    period: { from: TODAY, to: TODAY },
    timeZone: 'Pacific/Auckland',
  });
  return buildReportDocument({
    title: student.nickname,
    contents: [content],
    teacherName,
    today: TODAY,
    paperSize: 'A4',
    assets: { fonts: {}, images: {} },
  }).html;
}

test('names with markup stay text', () => {
  const name = '<Sam>';
  const reward = buildReward({ name });
  const classroom = buildClassroom({
    name,
    students: [buildStudent({ nickname: name, earnedPoints: 2 })],
    behaviours: [buildBehaviour({ name })],
    rewards: [reward],
  });
  const latestRedemptions = [{ rewardId: reward.id, cost: 1, createdAt: '2026-06-08T00:00:00Z' }];

  const html = renderReport(classroom, { latestRedemptions }, name);

  expect(html).toContain('Well done, &lt;Sam&gt;!');
  expect(html).not.toContain(name);
});

test('a report holds no other child’s name or points', () => {
  const students = [buildStudent({ earnedPoints: 2 }), buildStudent({ nickname: 'Benedict', earnedPoints: 98765 })];

  expect(renderReport(buildClassroom({ students }))).not.toMatch(/Benedict|98765/);
});

test('an award is dated in the teacher’s time zone', () => {
  const classroom = buildClassroom({ students: [buildStudent({ earnedPoints: 2 })] });
  const latestAwards = [{ behaviourId: classroom.behaviours[0].id, points: 2, awardedAt: '2026-06-07T20:30:00Z' }];

  expect(renderReport(classroom, { latestAwards })).toContain('Mon 8 Jun');
});

test('behaviours that do not fit are summed in the last row', () => {
  const behaviours = range(9).map(() => buildBehaviour());
  const byBehaviour = behaviours.map(({ id }) => ({ behaviourId: id, points: 11 }));

  expect(renderReport(buildClassroom({ behaviours }), { byBehaviour })).toMatch(/4 others.*>44</s);
});

test('a student without points gets a greeting and no empty charts', () => {
  const html = renderReport(buildClassroom());

  expect(html).toContain('Hello, Ana!');
  expect(html).not.toContain('What we noticed');
});
