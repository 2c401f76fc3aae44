import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { Grid } from '@/components/common/Grid';
import { useDesignTokens } from '@/context/AppearanceContext';
import { formatShortDate } from '@/domain/dates';
import { formatCount } from '@/domain/formatCount';
import type { ReportContent, ReportEntry } from '@/domain/reportContent';
import { useContentWidth } from '@/hooks/useContentWidth';

import { BehaviourBars } from './BehaviourBars';
import { ChartCard } from './ChartCard';
import { FigureRow } from './FigureRow';
import { TitledCard } from './TitledCard';

/** At the default text size. */
const TWO_COLUMN_MIN_WIDTH = 660;

function EntryCard({ title, entries }: { title: string; entries: ReportEntry[] }): ReactNode {
  return (
    <TitledCard title={title}>
      {entries.length === 0 ? (
        <AppText color="textSecondary">None in this period.</AppText>
      ) : (
        <View role="list">
          {entries.map(({ name, localDate, figure }, index) => (
            <FigureRow key={index} title={name} caption={formatShortDate(localDate)} figure={figure} />
          ))}
        </View>
      )}
    </TitledCard>
  );
}

export function ReportFigures({ content }: { content: ReportContent }): ReactNode {
  const { student, points, rangePhrase, behaviourTotals, chart, latestAwards, latestRedemptions } = content;
  const scaledWidth = useContentWidth('regular') / useDesignTokens().textScale;
  const [topBehaviour] = behaviourTotals;

  return (
    <Grid columnCount={topBehaviour && scaledWidth >= TWO_COLUMN_MIN_WIDTH ? 2 : 1}>
      {topBehaviour ? (
        <TitledCard title={`${student.nickname} shines at ${topBehaviour.behaviour.name}`}>
          <BehaviourBars totals={behaviourTotals} />
        </TitledCard>
      ) : (
        <Card>
          <EmptyState
            compact
            illustration="emptyStats"
            title={`No points ${rangePhrase}`}
            message={`Catch ${student.nickname} doing something good, and it will show up here.`}
          />
        </Card>
      )}
      {topBehaviour && (
        <ChartCard title={`${formatCount(points, 'point')} ${rangePhrase}`} chart={chart} maxBarHeight={104} />
      )}
      {topBehaviour && <EntryCard title="Latest points" entries={latestAwards} />}
      {(topBehaviour || latestRedemptions.length > 0) && (
        <EntryCard title="Rewards chosen" entries={latestRedemptions} />
      )}
    </Grid>
  );
}
