import type { ReactNode } from 'react';

import { Banner } from '@/components/common/Banner';
import { TopOverlay } from '@/components/common/TopOverlay';
import { useNotices } from '@/hooks/useNotices';

/** The oldest change that the server refused. It stays until the teacher dismisses it. */
export function RejectionNotice(): ReactNode {
  const { notices, dismissNotice } = useNotices();
  const [notice, ...laterNotices] = notices;
  if (!notice) return null;

  return (
    <TopOverlay>
      <Banner
        tone="error"
        icon="alert-circle-outline"
        title={notice.message}
        message={laterNotices.length > 0 ? `${laterNotices.length} more to read` : undefined}
        action={{ label: 'Dismiss', onPress: () => dismissNotice(notice.id) }}
      />
    </TopOverlay>
  );
}
