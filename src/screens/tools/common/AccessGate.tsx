import { useState, type PropsWithChildren, type ReactNode } from 'react';

import { PaywallPrompt } from '@/components/subscription/PaywallPrompt';
import { useHasAccess } from '@/hooks/useHasAccess';

import { ToolMessage } from './ToolMessage';

interface AccessGateProps extends PropsWithChildren {
  /** The tool was started earlier and outlives its screen, so it opens even without access. */
  isRunning?: boolean;
}

/** Shows the paywall in place of a tool. A tool that is already open stays open when access ends. */
export function AccessGate({ isRunning = false, children }: AccessGateProps): ReactNode {
  const hasAccess = useHasAccess();
  const [wasAllowedOnOpening] = useState(hasAccess || isRunning);
  if (hasAccess || wasAllowedOnOpening) return children;

  return (
    <ToolMessage>
      <PaywallPrompt />
    </ToolMessage>
  );
}
