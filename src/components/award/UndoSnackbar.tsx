import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { AvatarStack } from '@/components/common/AvatarStack';
import { Touchable } from '@/components/common/Touchable';
import { formatAward } from '@/domain/awards';
import type { AwardControls } from '@/hooks/useAwardPoints';
import { LIGHT_COLORS } from '@/theme/colors';
import { spacing } from '@/theme/spacing';

import { CountdownRing } from './CountdownRing';
import { SnackbarSurface } from './SnackbarSurface';

const UNDO_DURATION_SECONDS = 10;

interface UndoSnackbarProps {
  /** From `useAwardPoints`. */
  awardControls: AwardControls;
  docked?: boolean;
}

/** Offers Undo for 10 seconds after an award, or asks about points already spent. The parent positions it. */
export function UndoSnackbar({ awardControls, docked }: UndoSnackbarProps): ReactNode {
  const { undoableAward, undoLastAward, confirmationDialog, dismissUndo } = awardControls;
  if (confirmationDialog || !undoableAward) return confirmationDialog;
  const { batchId, behaviour, recipients } = undoableAward;

  return (
    <SnackbarSurface docked={docked}>
      <AvatarStack students={recipients.students} maxCount={2} size={34} ringColor="inverseSurface" />
      <AppText bold color="onInverseSurface" numberOfLines={2} style={styles.message}>
        {formatAward(behaviour, recipients)}
      </AppText>
      <Touchable aria-label="Undo" onPress={undoLastAward} style={styles.button}>
        <AppText bold style={styles.buttonLabel}>
          Undo
        </AppText>
        <CountdownRing key={batchId} durationSeconds={UNDO_DURATION_SECONDS} onEnd={dismissUndo} />
      </Touchable>
    </SnackbarSurface>
  );
}

const styles = StyleSheet.create({
  message: { flex: 1 },
  button: { flexDirection: 'row', alignItems: 'center', alignSelf: 'stretch', gap: spacing.sm },
  // Calm mode's muted amber has too little contrast on the snackbar in the dark theme.
  buttonLabel: { color: LIGHT_COLORS.points },
});
