import { useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SnackbarSurface } from '@/components/award/SnackbarSurface';
import { UndoSnackbar } from '@/components/award/UndoSnackbar';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';

import type { BoardController } from '../useBoardController';
import type { BoardLayout } from '../useBoardLayout';

/** Undo, over the bottom of the tiles. In Quick award a hint keeps its space, so it never appears over a tile. */
export function BoardSnackbar({ board, layout }: { board: BoardController; layout: BoardLayout }): ReactNode {
  const { awardControls, mode } = board;
  // The new total is painted first.
  const undoableAward = useDeferredValue(awardControls.undoableAward);
  const isDocked = !layout.isWide;

  return (
    <View style={[styles.slot, !isDocked && { marginHorizontal: layout.pagePadding }]}>
      <UndoSnackbar awardControls={{ ...awardControls, undoableAward }} docked={isDocked} />
      {mode.type === 'quickAward' && !undoableAward && (
        <SnackbarSurface docked={isDocked}>
          <Icon name="flash-outline" size={20} color="onInverseSurfaceSecondary" />
          <AppText color="onInverseSurfaceSecondary" numberOfLines={2} style={styles.hint}>
            Tap each student who has earned it
          </AppText>
        </SnackbarSurface>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  hint: { flex: 1 },
});
