import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';

export function ErrorScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <Screen width="narrow" footer={<Button label="Try again" icon="refresh" onPress={() => resetErrorBoundary()} />}>
      <EmptyState
        illustration="error"
        title="Something went wrong"
        message="Your points are safe. Changes waiting to sync will still be sent."
      />
    </Screen>
  );
}
