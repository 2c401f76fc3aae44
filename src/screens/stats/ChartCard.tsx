import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import type { PointsChart } from '@/domain/pointsChart';

import { BarChart } from './BarChart';
import { FigureRow } from './FigureRow';
import { TitledCard } from './TitledCard';

interface ChartCardProps {
  title: string;
  subtitle?: string;
  chart: PointsChart;
  maxBarHeight: number;
}

/** A bar chart that can be switched to the same figures as text. */
export function ChartCard({ title, subtitle, chart, maxBarHeight }: ChartCardProps): ReactNode {
  const [isList, setIsList] = useState(false);

  return (
    <TitledCard
      title={title}
      subtitle={subtitle}
      action={
        <IconButton
          icon={isList ? 'bar-chart-outline' : 'list-outline'}
          label={isList ? 'Show as a chart' : 'Show as a list'}
          color="textSecondary"
          iconSize={20}
          onPress={() => setIsList(!isList)}
        />
      }
    >
      {isList ? (
        <View role="list">
          {chart.bars.map(({ date, name, points }) => (
            <FigureRow key={date} title={name} figure={String(points)} />
          ))}
        </View>
      ) : (
        <BarChart chart={chart} maxBarHeight={maxBarHeight} />
      )}
    </TitledCard>
  );
}
