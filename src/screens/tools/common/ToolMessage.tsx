import type { PropsWithChildren, ReactNode } from 'react';

import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';

import { useToolRoute } from './useToolRoute';

interface ToolMessageProps extends PropsWithChildren {
  subtitle?: string;
  /** The button that leads to what the tool needs. */
  action?: ReactNode;
}

/** The screen of a tool that cannot run. `children` is an `EmptyState` that says why. */
export function ToolMessage({ subtitle, action, children }: ToolMessageProps): ReactNode {
  const { title } = useToolRoute();

  return (
    <Screen width="narrow" header={<ScreenHeader title={title} subtitle={subtitle} />} footer={action}>
      {children}
    </Screen>
  );
}
