import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { describeEndedAccess } from '@/domain/subscription';
import { useTeacher } from '@/hooks/useTeacher';

interface PaywallPromptProps {
  /** What a subscription unlocks here. */
  message?: string;
  /** For a card or a panel. */
  compact?: boolean;
}

/** The paywalled state of a screen. Render it in place of the content while `useHasAccess()` is false. */
export function PaywallPrompt({
  message = 'Subscribe to give points and use the tools. Your classes and their points are all still here.',
  compact,
}: PaywallPromptProps): ReactNode {
  const navigation = useNavigation();
  const title = describeEndedAccess(useTeacher().entitlement);

  return (
    <EmptyState illustration="subscription" title={title} message={message} compact={compact}>
      <Button label="See plans" onPress={() => navigation.navigate('Paywall')} />
    </EmptyState>
  );
}
