import type { ReactNode } from 'react';

import { fetchStudentReports } from '@/api/reports';
import { TaskRow } from '@/components/reports/TaskRow';
import { useServices } from '@/context/ServicesContext';
import { buildReportContent } from '@/domain/reportContent';
import { getStatsPeriod, STATS_RANGES, type StatsRange } from '@/domain/statsRange';
import { getActiveStudents } from '@/domain/students';
import type { Classroom } from '@/domain/types';
import { useSynchronizedRequest } from '@/hooks/useSynchronizedRequest';
import { useTeacher } from '@/hooks/useTeacher';
import { useToday } from '@/hooks/useToday';

import { useCreateReportDocument } from './useCreateReportDocument';

interface PrintAllReportsRowProps {
  classroom: Classroom;
  range: StatsRange;
}

export function PrintAllReportsRow({ classroom, range }: PrintAllReportsRowProps): ReactNode {
  const { printer } = useServices();
  const { timeZone } = useTeacher();
  const period = getStatsPeriod(range, useToday().localDate);
  const runRequest = useSynchronizedRequest();
  const createReportDocument = useCreateReportDocument();

  async function printAllReports(): Promise<void> {
    const query = { classId: classroom.id, timeZone, ...period };
    const reports = await runRequest((apiClient) => fetchStudentReports(apiClient, query));
    const contents = getActiveStudents(classroom).flatMap((student) => {
      const report = reports.find(({ studentId }) => studentId === student.id);
      return report ? [buildReportContent({ classroom, student, report, range, period, timeZone })] : [];
    });
    await printer.printDocument(await createReportDocument(`${classroom.name} reports`, contents));
  }

  return (
    <TaskRow
      icon="print-outline"
      title="Print all reports"
      subtitle={`${STATS_RANGES[range].label}, a page for each student`}
      errorMessage="We couldn’t make the reports. Check your connection and try again."
      runTask={printAllReports}
    />
  );
}
