import { useSessionContext } from '@/context/SessionContext';
import { buildRejectionNotices, type Notice } from '@/domain/notices/rejectionNotices';

import { useTeacherState } from './useTeacherState';

const STORAGE_FULL_NOTICE: Notice = {
  id: 'storage_full',
  message: 'This device is out of space. Keep Tallywood open until your changes have synced.',
};

interface Notices {
  notices: Notice[];
  dismissNotice: (id: string) => void;
}

/** Returns the messages about changes that were not saved, oldest first. */
export function useNotices(): Notices {
  const store = useSessionContext().connection?.store;
  const rejections = useTeacherState((state) => state.rejections);
  const hasUnstoredOperations = useTeacherState((state) => state.hasUnstoredOperations);
  const rejectionNotices = buildRejectionNotices(rejections ?? []);

  return {
    notices: hasUnstoredOperations ? [STORAGE_FULL_NOTICE, ...rejectionNotices] : rejectionNotices,
    dismissNotice: (id) => {
      if (id === STORAGE_FULL_NOTICE.id) {
        store?.dismissStorageWarning();
      } else {
        void store?.dismissRejections(id);
      }
    },
  };
}
