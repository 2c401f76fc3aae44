import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import type { IconName } from '@/constants/icons';
import { useDesignTokens } from '@/context/AppearanceContext';
import { formatRecipients } from '@/domain/awards';
import { filterStudents, getFilterRecipients, type BoardFilter } from '@/domain/boardFilter';
import { sortStudents } from '@/domain/students';
import { useStableCallback } from '@/hooks/useStableCallback';
import { useToday } from '@/hooks/useToday';
import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';

import type { BoardController } from '../useBoardController';
import type { BoardLayout } from '../useBoardLayout';

/** The column's width at a text scale of 1. */
const MIN_WIDTH_FOR_ONE_ROW = 320;

interface DefaultActionsProps {
  board: BoardController;
  layout: BoardLayout;
  filter: BoardFilter;
}

interface ModeButtonProps {
  label: string;
  icon: IconName;
  onPress: () => void;
}

function CompactModeButton({ label, icon, onPress }: ModeButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.modeButton}>
      <Icon name={icon} color="primary" />
      <AppText variant="caption" align="center" maxFontSizeMultiplier={1.5}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** The buttons that enter each mode, and the one that awards everyone who matches the filter. */
export function DefaultActions({ board, layout, filter }: DefaultActionsProps): ReactNode {
  const { textScale } = useDesignTokens();
  const today = useToday();
  const { classroom, setMode, openModal } = board;
  const recipients = getFilterRecipients(classroom, filter, today);
  const isDisabled = recipients.students.length === 0;
  const scaledWidth = layout.columnWidth / textScale;
  const filterLabel = isDisabled ? 'No one to award' : `Award ${formatRecipients(recipients)}`;

  const modeButtons: ModeButtonProps[] = [
    {
      label: 'Select',
      icon: 'checkmark-circle-outline',
      onPress: () => setMode({ type: 'select', selectedStudentIds: [] }),
    },
    { label: 'Attendance', icon: 'hand-left-outline', onPress: () => setMode({ type: 'attendance' }) },
    { label: 'Quick award', icon: 'flash-outline', onPress: () => openModal({ type: 'pinBehaviour' }) },
  ];

  // Stable, so that an award does not render the button.
  const openAwardSheet = useStableCallback((): void => {
    const absentCount = filterStudents(classroom, filter, today).length - recipients.students.length;
    openModal({
      type: 'award',
      recipients: { ...recipients, students: sortStudents(recipients.students, 'name') },
      absentCount,
    });
  });

  return (
    <>
      <View style={[styles.modes, scaledWidth < MIN_WIDTH_FOR_ONE_ROW && styles.ownRow]}>
        {modeButtons.map((button) =>
          layout.isSpacious ? (
            <Button key={button.label} variant="outline" {...button} style={styles.pill} />
          ) : (
            <CompactModeButton key={button.label} {...button} />
          ),
        )}
      </View>
      <Button
        grow
        small={filter.type !== 'all' && !layout.isSpacious}
        label={filter.type === 'all' ? 'Whole class' : filterLabel}
        icon={filter.type === 'all' && !layout.isNarrow ? 'people' : undefined}
        disabled={isDisabled}
        onPress={openAwardSheet}
        style={styles.awardButton}
      />
    </>
  );
}

const styles = StyleSheet.create({
  modes: { flexDirection: 'row', gap: spacing.sm },
  ownRow: { width: '100%', justifyContent: 'space-around' },
  modeButton: {
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minWidth: 44,
    minHeight: 56,
    borderRadius: radius.sm,
  },
  pill: { paddingHorizontal: spacing.md },
  awardButton: { minHeight: 56, paddingHorizontal: spacing.sm },
});
