import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AwardSheet } from '@/components/award/AwardSheet';
import { UndoSnackbar } from '@/components/award/UndoSnackbar';
import { Confetti } from '@/components/effects/Confetti';
import { useDesignTokens } from '@/context/AppearanceContext';
import type { AwardRecipients } from '@/domain/awards';
import type { Classroom } from '@/domain/types';
import { useAwardPoints } from '@/hooks/useAwardPoints';
import { radius } from '@/theme/radius';
import { CONTENT_WIDTHS, spacing } from '@/theme/spacing';

interface ToolAward {
  openAwardSheet: (recipients: AwardRecipients) => void;
  /** The sheet, the confetti and Undo: the `overlay` of a `ToolLayout`. */
  awardOverlay: ReactNode;
}

export function useToolAward(classroom: Classroom): ToolAward {
  const { colors } = useDesignTokens();
  const awardControls = useAwardPoints(classroom);
  const [recipients, setRecipients] = useState<AwardRecipients>();
  const { undoableAward, requireAccess, awardPoints } = awardControls;

  return {
    openAwardSheet(nextRecipients) {
      if (requireAccess()) setRecipients(nextRecipients);
    },
    awardOverlay: (
      <>
        {undoableAward && <Confetti key={undoableAward.batchId} radius={180} />}
        <View style={styles.snackbar}>
          {/* The outline sets the snackbar off from a stage of the same colour. */}
          <View style={undoableAward && [styles.outline, { backgroundColor: colors.onInverseSurfaceSecondary }]}>
            <UndoSnackbar awardControls={awardControls} />
          </View>
        </View>
        {recipients && (
          <AwardSheet
            classroom={classroom}
            recipients={recipients}
            onPick={(behaviour) => awardPoints(behaviour, recipients)}
            onClose={() => setRecipients(undefined)}
          />
        )}
      </>
    ),
  };
}

const styles = StyleSheet.create({
  outline: { padding: 1, borderRadius: radius.lg + 1 },
  snackbar: { alignSelf: 'center', width: '100%', maxWidth: CONTENT_WIDTHS.narrow, paddingHorizontal: spacing.sm },
});
