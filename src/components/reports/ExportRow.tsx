import type { ReactNode } from 'react';

import { fetchCsvExport } from '@/api/reports';
import { useServices } from '@/context/ServicesContext';
import type { Classroom } from '@/domain/types';
import { useSynchronizedRequest } from '@/hooks/useSynchronizedRequest';
import { useTeacher } from '@/hooks/useTeacher';
import { useToday } from '@/hooks/useToday';

import { TaskRow } from './TaskRow';

/** A row for a `ListGroup` that shares or downloads every award and redemption of the class as CSV. */
export function ExportRow({ classroom }: { classroom: Classroom }): ReactNode {
  const { printer } = useServices();
  const { timeZone } = useTeacher();
  const { localDate } = useToday();
  const runRequest = useSynchronizedRequest();

  async function exportCsv(): Promise<void> {
    const content = await runRequest((apiClient) => fetchCsvExport(apiClient, { classId: classroom.id, timeZone }));
    await printer.shareCsv(`${classroom.name} points ${localDate}`, content);
  }

  return (
    <TaskRow
      icon="download-outline"
      title="Export as a spreadsheet"
      subtitle="Every award and reward, as a CSV file"
      errorMessage="We couldn’t export this class. Check your connection and try again."
      runTask={exportCsv}
    />
  );
}
