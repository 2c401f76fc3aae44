import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { AppText } from '@/components/common/AppText';
import { useDesignTokens } from '@/context/AppearanceContext';
import { formatCount } from '@/domain/formatCount';
import { getUpcomingDayLabels, type ChartBar, type PointsChart } from '@/domain/pointsChart';
import { useToday } from '@/hooks/useToday';
import type { ColorName } from '@/theme/colors';
import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';
import { TYPOGRAPHY } from '@/theme/typography';

const MAX_BAR_WIDTH = 44;
const MIN_BAR_HEIGHT = 3;
const VALUE_HEIGHT = 24;
const AXIS_HEIGHT = 28;
const LABEL_WIDTH = 72;
/** With more bars than this, they get smaller corners and values. */
const MAX_WIDE_BAR_COUNT = 7;

interface ChartLabelProps {
  text: string;
  fontSize: number;
  color: ColorName;
  bold?: boolean;
}

/** Centred on its column, and wider than a narrow one. */
function ChartLabel({ text, ...textProps }: ChartLabelProps): ReactNode {
  return (
    <AppText aria-hidden align="center" style={styles.label} {...textProps}>
      {text}
    </AppText>
  );
}

interface BarProps {
  bar: ChartBar;
  maxBarHeight: number;
  isNarrow: boolean;
}

function Bar({ bar, maxBarHeight, isNarrow }: BarProps): ReactNode {
  const { colors } = useDesignTokens();
  const height = bar.points === 0 ? 0 : Math.max(MIN_BAR_HEIGHT, Math.round(bar.fraction * maxBarHeight));
  const cornerRadius = isNarrow ? radius.sm / 2 : radius.sm;

  return (
    <View
      accessible
      role="img"
      aria-label={`${bar.name}: ${formatCount(bar.points, 'point')}`}
      style={[styles.column, styles.barColumn]}
    >
      {bar.valueLabel !== null && (
        <ChartLabel
          text={bar.valueLabel}
          fontSize={TYPOGRAPHY[isNarrow ? 'caption' : 'body'].fontSize}
          color={bar.isBest ? 'primary' : 'text'}
        />
      )}
      <View style={[styles.bar, { height }]}>
        {height > 0 && (
          <Svg width="100%" height={height}>
            {/* Higher than its viewport, which cuts off the lower corners. */}
            <Rect
              width="100%"
              height={height + 2 * cornerRadius}
              rx={cornerRadius}
              fill={bar.isBest ? colors.primary : colors.primaryMuted}
            />
          </Svg>
        )}
      </View>
    </View>
  );
}

interface BarChartProps {
  chart: PointsChart;
  maxBarHeight: number;
}

/** Points over time. Each bar has a label for screen readers. */
export function BarChart({ chart, maxBarHeight }: BarChartProps): ReactNode {
  const { colors } = useDesignTokens();
  const today = useToday().localDate;
  const upcomingDayLabels = getUpcomingDayLabels(chart);
  const isNarrow = chart.bars.length > MAX_WIDE_BAR_COUNT;
  const axisLabels = [
    ...chart.bars.map(({ date, axisLabel, isBest }) => ({
      text: chart.hasWeekdayLabels && date === today ? 'Today' : axisLabel,
      isBest,
    })),
    ...upcomingDayLabels.map((text) => ({ text, isBest: false })),
  ];

  return (
    <View style={isNarrow && styles.inset}>
      <View style={[styles.plot, { height: maxBarHeight + VALUE_HEIGHT, borderColor: colors.border }]}>
        {chart.bars.map((bar) => (
          <Bar key={bar.date} bar={bar} maxBarHeight={maxBarHeight} isNarrow={isNarrow} />
        ))}
        <View style={{ flex: upcomingDayLabels.length }} />
      </View>
      <View style={styles.axis}>
        {axisLabels.map(({ text, isBest }, index) => (
          <View key={index} style={styles.column}>
            {text !== null && (
              <ChartLabel
                text={text}
                fontSize={TYPOGRAPHY.caption.fontSize}
                bold={isBest}
                color={isBest ? 'primary' : 'textSecondary'}
              />
            )}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The labels of the outer bars are wider than their columns.
  inset: { paddingHorizontal: spacing.compact },
  plot: { flexDirection: 'row', borderBottomWidth: 1 },
  column: { flex: 1, alignItems: 'center' },
  barColumn: { justifyContent: 'flex-end', gap: spacing.xs },
  bar: { width: '74%', maxWidth: MAX_BAR_WIDTH },
  axis: { flexDirection: 'row', height: AXIS_HEIGHT, paddingTop: spacing.sm },
  label: { width: LABEL_WIDTH },
});
