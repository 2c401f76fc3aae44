import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Grid } from '@/components/common/Grid';
import { Touchable } from '@/components/common/Touchable';
import { MAX_BEHAVIOUR_POINTS, MIN_BEHAVIOUR_POINTS } from '@/constants/limits';
import { useDesignTokens } from '@/context/AppearanceContext';
import { formatCount } from '@/domain/formatCount';
import { radius } from '@/theme/radius';
import { MIN_TARGET_SIZE } from '@/theme/spacing';

interface PointsPickerProps {
  value: number;
  onChange: (points: number) => void;
}

export function PointsPicker({ value, onChange }: PointsPickerProps): ReactNode {
  const { colors, borderWidth } = useDesignTokens();
  const selectedStyle = { backgroundColor: colors.points, borderColor: colors.onPointsContainer, borderWidth: 2 };
  const unselectedStyle = { backgroundColor: colors.surface, borderColor: colors.border, borderWidth };

  return (
    <Grid role="radiogroup" aria-label="Points" columnCount={5}>
      {range(MIN_BEHAVIOUR_POINTS, MAX_BEHAVIOUR_POINTS + 1).map((points) => (
        <Touchable
          key={points}
          role="radio"
          aria-label={formatCount(points, 'point')}
          aria-checked={points === value}
          onPress={() => onChange(points)}
          style={[styles.option, points === value ? selectedStyle : unselectedStyle]}
        >
          <AppText variant="label" color={points === value ? 'onPoints' : 'text'} maxFontSizeMultiplier={1.4}>
            {`+${points}`}
          </AppText>
        </Touchable>
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({
  option: { minHeight: MIN_TARGET_SIZE, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
