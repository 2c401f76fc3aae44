import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Chip } from '@/components/common/Chip';
import { ChipGroup } from '@/components/common/ChipGroup';
import { EmptyState } from '@/components/common/EmptyState';
import { Grid } from '@/components/common/Grid';
import { Section } from '@/components/common/Section';
import { useDesignTokens } from '@/context/AppearanceContext';
import { formatDateRange } from '@/domain/dates';
import { buildPointsChart, describeBestBar } from '@/domain/pointsChart';
import type { CachedResult } from '@/domain/resultCache';
import { describeComparison, getBehaviourTotals, getStudentTotals, sumPoints } from '@/domain/stats';
import { STATS_RANGES, type StatsRange } from '@/domain/statsRange';
import type { Classroom } from '@/domain/types';
import { useContentWidth } from '@/hooks/useContentWidth';
import type { ComparedStats } from '@/hooks/useStats';
import { useToday } from '@/hooks/useToday';
import { spacing } from '@/theme/spacing';

import { BehaviourBars } from './BehaviourBars';
import { ChartCard } from './ChartCard';
import { MetricCards } from './MetricCards';
import { StudentTotals } from './StudentTotals';
import { TitledCard } from './TitledCard';

const DIMENSIONS = ['day', 'behaviour', 'student'] as const;
/** From this content width, at the default text size, all the dimensions show together. */
const OVERVIEW_MIN_WIDTH = 720;
const MIN_STUDENT_COLUMN_WIDTH = 300;

export type StatsDimension = (typeof DIMENSIONS)[number];

interface StatsFiguresProps {
  classroom: Classroom;
  range: StatsRange;
  result: CachedResult<ComparedStats>;
  dimension: StatsDimension;
  onDimensionChange: (dimension: StatsDimension) => void;
  onStudentSelect: (studentId: string) => void;
}

export function StatsFigures(props: StatsFiguresProps): ReactNode {
  const { classroom, range, result, dimension, onDimensionChange, onStudentSelect } = props;
  const { byDay, byBehaviour, byStudent, previousPoints } = result.data;
  const today = useToday().localDate;
  const scaledWidth = useContentWidth('wide') / useDesignTokens().textScale;
  const isOverview = scaledWidth >= OVERVIEW_MIN_WIDTH;

  const points = sumPoints(byDay);
  const chart = buildPointsChart(result.period, byDay);
  const subtitle = `Points earned, ${formatDateRange(chart.dateRange)}`;
  const behaviourTotals = getBehaviourTotals(classroom, byBehaviour);
  const [topBehaviour] = behaviourTotals;

  const emptyCard = (
    <Card>
      <EmptyState
        compact
        illustration="emptyStats"
        title={`No points ${STATS_RANGES[range].phrase}`}
        message="Give a point on the board and it will show up here."
      />
    </Card>
  );
  const panels: Record<StatsDimension, ReactNode> = {
    day: <ChartCard title={describeBestBar(chart, today)} subtitle={subtitle} chart={chart} maxBarHeight={200} />,
    behaviour: (
      <TitledCard title="What you noticed" subtitle={subtitle}>
        <BehaviourBars totals={behaviourTotals} />
      </TitledCard>
    ),
    student: (
      <StudentTotals
        totals={getStudentTotals(classroom, byStudent)}
        columnCount={Math.max(1, Math.floor(scaledWidth / MIN_STUDENT_COLUMN_WIDTH))}
        onSelect={onStudentSelect}
      />
    ),
  };

  return (
    <>
      {topBehaviour && (
        <MetricCards
          points={points}
          comparison={describeComparison({ range, points, previousPoints, from: chart.dateRange.from })}
          topBehaviour={topBehaviour}
        />
      )}
      {isOverview ? (
        <>
          {topBehaviour ? (
            <Grid columnCount={2}>
              {panels.day}
              {panels.behaviour}
            </Grid>
          ) : (
            emptyCard
          )}
          <Section title="By student" detail="Choose a student to see their report">
            {panels.student}
          </Section>
        </>
      ) : (
        <View style={styles.panel}>
          <ChipGroup label="Breakdown">
            {DIMENSIONS.map((name) => (
              <Chip
                key={name}
                label={`By ${name}`}
                selected={name === dimension}
                onPress={() => onDimensionChange(name)}
              />
            ))}
          </ChipGroup>
          {topBehaviour || dimension === 'student' ? panels[dimension] : emptyCard}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm },
});
