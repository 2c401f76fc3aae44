import { useMutation } from '@tanstack/react-query';

import type { IconName } from '@/constants/icons';
import { useServices } from '@/context/ServicesContext';
import { useShowToast } from '@/context/ToastContext';
import type { EmailDraft, PrintDocument } from '@/services/print/types';

const ERROR_MESSAGES = {
  print: 'We couldn’t start printing. Please try again.',
  share: 'We couldn’t make the PDF. Please try again.',
  email: 'We couldn’t start the email. Please try again.',
};

type DocumentAction = keyof typeof ERROR_MESSAGES;

interface DocumentTask {
  action: DocumentAction;
  sendDocument: (printDocument: PrintDocument) => Promise<void>;
}

export interface DocumentActions {
  printDocument: () => void;
  sharePdf: () => void;
  composeEmail: (message: Omit<EmailDraft, 'attachment'>) => void;
  shareLabel: string;
  shareIcon: IconName;
  pendingAction: DocumentAction | null;
  errorMessage: string | null;
}

/** Prints, shares or emails the document that `createDocument` builds, one action at a time. */
export function useDocumentActions(createDocument: () => Promise<PrintDocument>): DocumentActions {
  const { printer } = useServices();
  const showToast = useShowToast();
  const mutation = useMutation({
    mutationFn: async ({ sendDocument }: DocumentTask) => sendDocument(await createDocument()),
  });

  function startTask(action: DocumentAction, sendDocument: DocumentTask['sendDocument']): void {
    if (!mutation.isPending) mutation.mutate({ action, sendDocument });
  }

  return {
    printDocument: () => startTask('print', printer.printDocument),
    sharePdf: () => {
      if (!printer.canCreatePdf) showToast('Choose “Save as PDF” as the printer');
      startTask('share', printer.sharePdf);
    },
    composeEmail: (message) => startTask('email', (attachment) => printer.composeEmail({ ...message, attachment })),
    shareLabel: printer.canCreatePdf ? 'Share PDF' : 'Save PDF',
    shareIcon: printer.canCreatePdf ? 'share-outline' : 'download-outline',
    pendingAction: mutation.isPending ? mutation.variables.action : null,
    errorMessage: mutation.isError ? ERROR_MESSAGES[mutation.variables.action] : null,
  };
}
