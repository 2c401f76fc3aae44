import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { MIN_GROUPING_VALUE, type Grouping } from '@/domain/tools/groupMaker';
import { spacing } from '@/theme/spacing';

const MODE_OPTIONS = [
  { value: 'count', label: 'Group count' },
  { value: 'size', label: 'Group size' },
] as const;

const STEP_LABELS = {
  count: { decrease: 'Fewer groups', increase: 'More groups' },
  size: { decrease: 'Smaller groups', increase: 'Bigger groups' },
};

interface GroupingControlsProps {
  grouping: Grouping;
  maxValue: number;
  hasGroups: boolean;
  onChange: (grouping: Grouping) => void;
}

export function GroupingControls({ grouping, maxValue, hasGroups, onChange }: GroupingControlsProps): ReactNode {
  const { mode, value } = grouping;
  const buttonColors = { color: 'primary', fill: 'primaryContainer' } as const;

  return (
    <>
      {hasGroups && (
        <AppText variant="caption" color="textSecondary" align="center">
          Tap a group to award it points.
        </AppText>
      )}
      <View style={styles.row}>
        <View style={styles.modes}>
          <SegmentedControl
            label="Split by"
            options={MODE_OPTIONS}
            value={mode}
            onChange={(nextMode) => onChange({ mode: nextMode, value })}
          />
        </View>
        <IconButton
          {...buttonColors}
          icon="remove"
          label={STEP_LABELS[mode].decrease}
          disabled={value <= MIN_GROUPING_VALUE}
          onPress={() => onChange({ mode, value: value - 1 })}
        />
        <AppText aria-live="polite" variant="headline" align="center" style={styles.value}>
          {value}
        </AppText>
        <IconButton
          {...buttonColors}
          icon="add"
          label={STEP_LABELS[mode].increase}
          disabled={value >= maxValue}
          onPress={() => onChange({ mode, value: value + 1 })}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  modes: { flex: 1, marginRight: spacing.sm },
  value: { minWidth: 42 },
});
