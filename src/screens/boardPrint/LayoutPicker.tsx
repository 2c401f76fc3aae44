import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Rect, type RectProps } from 'react-native-svg';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Grid } from '@/components/common/Grid';
import { useDesignTokens } from '@/context/AppearanceContext';
import { BOARD_LAYOUT_OPTIONS, type BoardLayoutName } from '@/domain/boardLayout';
import { spacing } from '@/theme/spacing';

/** Above this text scale, "Leaderboard" no longer fits a third of a phone. */
const MAX_ROW_TEXT_SCALE = 1.1;

/** The rectangles of each layout's 45 by 33 pictogram. */
const PICTOGRAMS: Record<BoardLayoutName, RectProps[]> = {
  grid: range(12).map((index) => ({ x: (index % 4) * 12, y: Math.floor(index / 4) * 12, width: 9, height: 9 })),
  leaderboard: range(3).flatMap((index) => [
    { x: 0, y: index * 12, width: 9, height: 9 },
    { x: 12, y: index * 12 + 2, width: 33 - index * 7, height: 5 },
  ]),
  groups: range(3).flatMap((index) => [
    { x: index * 16, y: 0, width: 13, height: 6 },
    { x: index * 16, y: 9, width: 13, height: 24, opacity: 0.5 },
  ]),
};

interface LayoutPickerProps {
  layout: BoardLayoutName;
  onChange: (layout: BoardLayoutName) => void;
}

export function LayoutPicker({ layout, onChange }: LayoutPickerProps): ReactNode {
  const { colors, textScale } = useDesignTokens();
  const isStacked = textScale > MAX_ROW_TEXT_SCALE;

  return (
    <Grid role="radiogroup" aria-label="Layout" columnCount={isStacked ? 1 : BOARD_LAYOUT_OPTIONS.length}>
      {BOARD_LAYOUT_OPTIONS.map(({ value, label }) => {
        const isSelected = value === layout;
        return (
          <Card
            key={value}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            selected={isSelected}
            onPress={() => onChange(value)}
            style={[
              styles.card,
              isStacked && styles.stackedCard,
              isSelected && { backgroundColor: colors.primaryContainer },
            ]}
          >
            <Svg width={45} height={33} fill={isSelected ? colors.primary : colors.outline}>
              {PICTOGRAMS[value].map((rectangle, index) => (
                <Rect key={index} rx={2.5} {...rectangle} />
              ))}
            </Svg>
            <AppText bold variant="caption" align="center" color={isSelected ? 'primary' : 'text'}>
              {label}
            </AppText>
          </Card>
        );
      })}
    </Grid>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.compact,
  },
  stackedCard: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.md },
});
