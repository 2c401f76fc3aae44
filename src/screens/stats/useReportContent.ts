import { fetchStudentReports } from '@/api/reports';
import { buildReportContent, type ReportContent } from '@/domain/reportContent';
import type { StatsRange } from '@/domain/statsRange';
import type { Classroom, Student, StudentReport } from '@/domain/types';
import { useCachedQuery, type CachedQuery } from '@/hooks/useCachedQuery';
import { useTeacher } from '@/hooks/useTeacher';

interface ReportQuery {
  query: CachedQuery<StudentReport>;
  content: ReportContent | undefined;
}

export function useReportContent(classroom: Classroom, student: Student, range: StatsRange): ReportQuery {
  const { timeZone } = useTeacher();
  const query = useCachedQuery({
    cacheName: 'studentReports.v1',
    classroom,
    range,
    studentId: student.id,
    fetchData: async (apiClient, statsQuery) => {
      const [report] = await fetchStudentReports(apiClient, statsQuery);
      if (!report) throw new Error(`The response has no report for studentId ${student.id}`);
      return report;
    },
  });
  const { result } = query;

  return {
    query,
    content:
      result && buildReportContent({ classroom, student, report: result.data, range, period: result.period, timeZone }),
  };
}
