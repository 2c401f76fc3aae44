import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, type ComponentProps, type ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Grid } from '@/components/common/Grid';
import { Sheet } from '@/components/common/Sheet';
import { useDesignTokens } from '@/context/AppearanceContext';
import { getAwardableBehaviours } from '@/domain/awards';
import type { Behaviour, Classroom } from '@/domain/types';

import { BehaviourCard } from './BehaviourCard';
import { hasKeyboardShortcuts, useDigitKeys } from './useDigitKeys';

const MAX_SHORTCUT_DIGIT = 9;

export interface BehaviourSheetProps extends ComponentProps<typeof Sheet> {
  classroom: Classroom;
  selectedBehaviourId?: string;
  /** Keeps the sheet open this long after a pick. */
  closeDelayMs?: number;
  /** Called once at most. */
  onPick: (behaviour: Behaviour) => void;
}

/** A sheet of the class's behaviours, to pick one. `children` go above them. */
export function BehaviourSheet(props: BehaviourSheetProps): ReactNode {
  const { classroom, selectedBehaviourId, closeDelayMs, onPick, children, ...sheetProps } = props;
  const { onClose } = sheetProps;
  const navigation = useNavigation();
  const { textScale } = useDesignTokens();
  const hasPickedRef = useRef(false);
  const closeTimeoutRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const behaviours = getAwardableBehaviours(classroom);
  const shortcutCount = hasKeyboardShortcuts() ? MAX_SHORTCUT_DIGIT : 0;

  function pickBehaviour(behaviour: Behaviour | undefined): void {
    // A second press can arrive before the sheet unmounts.
    if (!behaviour || hasPickedRef.current) return;
    hasPickedRef.current = true;
    if (closeDelayMs) closeTimeoutRef.current = setTimeout(onClose, closeDelayMs);
    else onClose();
    onPick(behaviour);
  }

  function openBehaviours(): void {
    onClose();
    navigation.navigate('Behaviours', { classId: classroom.id });
  }

  useEffect(() => () => clearTimeout(closeTimeoutRef.current), []);

  // Here rather than in the sheet's content, which mounts later than a fast typist's digit arrives.
  useDigitKeys((digit) => pickBehaviour(behaviours[digit - 1]));

  return (
    <Sheet {...sheetProps}>
      {children}
      {behaviours.length === 0 ? (
        <EmptyState
          compact
          illustration="emptyRewards"
          title="No behaviours yet"
          message="Choose what earns points in this class, or start from a ready-made set."
        >
          <Button label="Add behaviours" icon="add" onPress={openBehaviours} />
        </EmptyState>
      ) : (
        <Grid columnCount={textScale > 1.2 ? 2 : 3}>
          {behaviours.map((behaviour, index) => (
            <BehaviourCard
              key={behaviour.id}
              behaviour={behaviour}
              shortcutDigit={index < shortcutCount ? index + 1 : undefined}
              selected={behaviour.id === selectedBehaviourId}
              onPress={() => pickBehaviour(behaviour)}
            />
          ))}
        </Grid>
      )}
    </Sheet>
  );
}
