import type { ReportContent } from '@/domain/reportContent';
import { usePaperSize } from '@/hooks/usePaperSize';
import { usePrintAssets } from '@/hooks/usePrintAssets';
import { useTeacher } from '@/hooks/useTeacher';
import { useToday } from '@/hooks/useToday';
import { buildReportDocument } from '@/print/report/reportDocument';
import type { PrintDocument } from '@/services/print/types';

type CreateReportDocument = (title: string, contents: ReportContent[]) => Promise<PrintDocument>;

export function useCreateReportDocument(): CreateReportDocument {
  const { displayName: teacherName } = useTeacher();
  const today = useToday().localDate;
  const [paperSize] = usePaperSize();
  const { loadAssets } = usePrintAssets();

  return async (title, contents) =>
    buildReportDocument({ title, contents, teacherName, today, paperSize, assets: await loadAssets() });
}
