import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BehaviourPreset } from '@/constants/behaviourPresets';
import { spacing } from '@/theme/spacing';

import { BehaviourPresetCard } from './BehaviourPresetCard';

interface BehaviourPresetListProps {
  presets: BehaviourPreset[];
  selectedId?: string;
  existingNames?: string[];
  onSelect: (preset: BehaviourPreset) => void;
}

export function BehaviourPresetList({
  presets,
  selectedId,
  existingNames,
  onSelect,
}: BehaviourPresetListProps): ReactNode {
  return (
    <View role="radiogroup" aria-label="Sets of behaviours" style={styles.list}>
      {presets.map((preset) => (
        <BehaviourPresetCard
          key={preset.id}
          preset={preset}
          selected={preset.id === selectedId}
          existingNames={existingNames}
          onPress={() => onSelect(preset)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
});
