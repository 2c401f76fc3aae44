import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme/spacing';

import { GoalCard } from './goal/GoalCard';
import { ActivityPanel } from './history/ActivityPanel';
import type { BoardController } from './useBoardController';
import { SIDE_PANEL_WIDTH } from './useBoardLayout';

export function SidePanel({ board, hasGoalCard }: { board: BoardController; hasGoalCard: boolean }): ReactNode {
  const insets = useSafeAreaInsets();
  const { classroom, openModal } = board;

  return (
    <View
      style={[
        styles.panel,
        { marginTop: Math.max(insets.top, spacing.lg), marginBottom: Math.max(insets.bottom, spacing.lg) },
        { marginRight: insets.right + spacing.lg },
      ]}
    >
      {hasGoalCard && <GoalCard goal={classroom.goal} onPress={() => openModal({ type: 'goal' })} />}
      <ActivityPanel classroom={classroom} onOpenHistory={() => openModal({ type: 'history' })} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { width: SIDE_PANEL_WIDTH, gap: spacing.md },
});
