import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { ButtonRow } from '@/components/common/ButtonRow';
import { FieldError } from '@/components/common/FieldError';
import { SharePdfButton } from '@/components/reports/SharePdfButton';
import { useDesignTokens } from '@/context/AppearanceContext';
import type { ReportContent } from '@/domain/reportContent';
import { useDocumentActions } from '@/hooks/useDocumentActions';
import { useTeacher } from '@/hooks/useTeacher';
import { buildReportEmail } from '@/print/report/reportEmail';

import { useCreateReportDocument } from './useCreateReportDocument';

export function ReportActions({ content }: { content: ReportContent }): ReactNode {
  const { displayName } = useTeacher();
  const hasIcons = useDesignTokens().textScale < 1.2;
  const createReportDocument = useCreateReportDocument();
  const actions = useDocumentActions(() => createReportDocument(`${content.student.nickname} report`, [content]));

  return (
    <>
      {actions.errorMessage && <FieldError message={actions.errorMessage} />}
      <ButtonRow>
        <SharePdfButton actions={actions} />
        <Button
          grow
          variant="tonal"
          icon={hasIcons ? 'mail-outline' : undefined}
          label="Email"
          loading={actions.pendingAction === 'email'}
          onPress={() => actions.composeEmail(buildReportEmail(content, displayName))}
        />
        <Button
          grow
          icon={hasIcons ? 'print-outline' : undefined}
          label="Print"
          loading={actions.pendingAction === 'print'}
          onPress={actions.printDocument}
        />
      </ButtonRow>
    </>
  );
}
