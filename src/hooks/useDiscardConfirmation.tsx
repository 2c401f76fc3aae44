import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';

import { DiscardDialog } from '@/components/common/DiscardDialog';

import { useUnloadWarning } from './useUnloadWarning';

interface DiscardConfirmation {
  /** Render this in the screen. */
  discardDialog: ReactNode;
  /** Call this after saving and before navigating, so that the question is not asked. */
  allowLeaving: () => void;
}

/** Asks before a screen with unsaved changes is left by its button, a swipe, Back or a reload. */
export function useDiscardConfirmation(hasUnsavedChanges: boolean): DiscardConfirmation {
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  useUnloadWarning(hasUnsavedChanges);
  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isLeavingAllowed.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return {
    discardDialog: blockedAction && (
      <DiscardDialog onDiscard={() => navigation.dispatch(blockedAction)} onCancel={() => setBlockedAction(null)} />
    ),
    allowLeaving: () => {
      isLeavingAllowed.current = true;
    },
  };
}
