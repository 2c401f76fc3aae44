import { millisecondsInMinute } from 'date-fns/constants';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { Touchable } from '@/components/common/Touchable';
import { useDesignTokens } from '@/context/AppearanceContext';
import { radius } from '@/theme/radius';
import { MIN_TARGET_SIZE, spacing } from '@/theme/spacing';

import { DurationSheet } from './DurationSheet';

const PRESET_MINUTES = [1, 2, 5, 10];

interface TimerPresetsProps {
  durationMs: number;
  onChange: (durationMs: number) => void;
}

export function TimerPresets({ durationMs, onChange }: TimerPresetsProps): ReactNode {
  const { colors } = useDesignTokens();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isCustom = !PRESET_MINUTES.includes(durationMs / millisecondsInMinute);

  return (
    <View style={styles.row}>
      <View role="radiogroup" aria-label="Length" style={styles.presets}>
        {PRESET_MINUTES.map((minutes) => {
          const isSelected = minutes * millisecondsInMinute === durationMs;
          return (
            <Touchable
              key={minutes}
              role="radio"
              aria-checked={isSelected}
              aria-label={`${minutes} min`}
              onPress={() => onChange(minutes * millisecondsInMinute)}
              style={[
                styles.preset,
                { backgroundColor: colors[isSelected ? 'onInverseSurface' : 'inverseSurfaceRaised'] },
              ]}
            >
              <AppText bold variant="caption" color={isSelected ? 'inverseSurfaceDim' : 'onInverseSurface'}>
                {`${minutes} min`}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      <IconButton
        icon="keypad"
        iconSize={18}
        label="Set another time"
        color={isCustom ? 'inverseSurfaceDim' : 'onInverseSurface'}
        fill={isCustom ? 'onInverseSurface' : 'inverseSurfaceRaised'}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <DurationSheet durationMs={durationMs} onSubmit={onChange} onClose={() => setIsSheetOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
  presets: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  preset: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: spacing.inner,
    borderRadius: radius.pill,
  },
});
