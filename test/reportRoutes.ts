import type { Classroom, Stats, Student, StudentReport } from '@/domain/types';

import type { InMemoryServer } from '../dev/inMemoryServer/InMemoryServer';

/** Builds a report in which `student` earned all their points on `date`, for the class's first behaviour. */
export function buildStudentReport(classroom: Classroom, student: Student, date: string): StudentReport {
  const { id: behaviourId } = classroom.behaviours[0];
  const points = student.earnedPoints;
  return {
    studentId: student.id,
    byDay: points > 0 ? [{ date, points }] : [],
    byBehaviour: points > 0 ? [{ behaviourId, points }] : [],
    latestAwards: [],
    latestRedemptions: [],
  };
}

function buildStats(classroom: Classroom, date: string): Stats {
  const byStudent = classroom.students.map(({ id, earnedPoints }) => ({ studentId: id, points: earnedPoints }));
  const points = byStudent.reduce((sum, total) => sum + total.points, 0);
  return {
    byDay: points > 0 ? [{ date, points }] : [],
    byBehaviour: points > 0 ? [{ behaviourId: classroom.behaviours[0].id, points }] : [],
    byStudent,
  };
}

/** Answers every range as if the class's current points were earned on its last day. */
export function addReportRoutes(server: InMemoryServer) {
  server.addRoute('GET /classrooms/:classId/stats', ({ params, query }) =>
    buildStats(server.getClassroom(params.classId), query.to),
  );
  server.addRoute('GET /classrooms/:classId/reports', ({ params, query }) => {
    const classroom = server.getClassroom(params.classId);
    return classroom.students
      .filter(({ id }) => query.studentId === undefined || id === query.studentId)
      .map((student) => buildStudentReport(classroom, student, query.to));
  });
}
