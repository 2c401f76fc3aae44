import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/AppText';
import { AvatarStack } from '@/components/common/AvatarStack';
import { Button } from '@/components/common/Button';
import { useDesignTokens } from '@/context/AppearanceContext';
import type { BoardFilter } from '@/domain/boardFilter';
import { formatCount } from '@/domain/formatCount';
import { spacing } from '@/theme/spacing';

import { formatAttendance } from '../useAttendance';
import type { BoardController } from '../useBoardController';
import type { BoardLayout } from '../useBoardLayout';
import { DefaultActions } from './DefaultActions';
import { PinnedBehaviourButton } from './PinnedBehaviourButton';

interface ActionBarProps {
  board: BoardController;
  layout: BoardLayout;
  filter: BoardFilter;
}

function SelectionActions({ board, layout }: ActionBarProps): ReactNode {
  const students = board.selectedStudents;

  return (
    <>
      <Button variant="tonal" label="Cancel" onPress={board.exitMode} />
      <Button
        grow
        label={students.length === 0 ? 'Tap students' : `Award ${formatCount(students.length, 'student')}`}
        disabled={students.length === 0}
        onPress={() => board.openModal({ type: 'award', recipients: { students, scope: 'student' } })}
      >
        {students.length > 0 && !layout.isNarrow && (
          <AvatarStack students={students} maxCount={2} size={32} ringColor="primary" />
        )}
      </Button>
    </>
  );
}

function AttendanceActions({ board }: ActionBarProps): ReactNode {
  return (
    <>
      <View style={styles.summary}>
        <AppText variant="label" aria-live="polite">
          {formatAttendance(board.attendance)}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          Tap who’s away. Clears overnight.
        </AppText>
      </View>
      <Button label="Done" onPress={board.exitMode} style={styles.done} />
    </>
  );
}

function ModeActions(props: ActionBarProps): ReactNode {
  const { mode, pinnedBehaviour, openModal, exitMode } = props.board;

  if (mode.type === 'select') return <SelectionActions {...props} />;
  if (mode.type === 'attendance') return <AttendanceActions {...props} />;
  if (!pinnedBehaviour) return <DefaultActions {...props} />;
  return (
    <>
      <PinnedBehaviourButton
        compact={props.layout.isNarrow}
        behaviour={pinnedBehaviour}
        onPress={() => openModal({ type: 'pinBehaviour' })}
      />
      <Button label="Done" onPress={exitMode} style={styles.done} />
    </>
  );
}

export function ActionBar(props: ActionBarProps): ReactNode {
  const { colors, borderWidth } = useDesignTokens();
  const insets = useSafeAreaInsets();
  const { isWide, pagePadding, hasSidePanel } = props.layout;

  return (
    <View
      style={[
        styles.bar,
        { paddingLeft: pagePadding + insets.left, paddingRight: pagePadding + (hasSidePanel ? 0 : insets.right) },
        { paddingBottom: Math.max(insets.bottom, isWide ? spacing.lg : spacing.sm) },
        !isWide && { backgroundColor: colors.surface, borderTopColor: colors.border, borderTopWidth: borderWidth },
      ]}
    >
      <ModeActions {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm, paddingTop: spacing.sm },
  summary: { flex: 1 },
  done: { minWidth: 104 },
});
