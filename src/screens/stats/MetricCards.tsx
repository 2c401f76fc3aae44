import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Grid } from '@/components/common/Grid';
import { Icon } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { getCatalogueIcon } from '@/constants/icons';
import { useDesignTokens } from '@/context/AppearanceContext';
import type { BehaviourTotal } from '@/domain/stats';
import { useContentWidth } from '@/hooks/useContentWidth';
import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';

/** At the default text size. */
const MIN_CARD_WIDTH = 150;
const MAX_LARGE_VALUE = 999;

interface MetricCardProps {
  icon: ReactNode;
  value: number;
  title: string;
  caption: string;
}

function MetricCard({ icon, value, title, caption }: MetricCardProps): ReactNode {
  return (
    <Card accessible role="group" aria-label={`${title}: ${value}. ${caption}`} style={styles.card}>
      <View style={styles.valueRow}>
        {icon}
        <AppText variant={value > MAX_LARGE_VALUE ? 'headline' : 'display'}>{value}</AppText>
      </View>
      <AppText bold>{title}</AppText>
      <AppText variant="caption" color="textSecondary">
        {caption}
      </AppText>
    </Card>
  );
}

interface MetricCardsProps {
  points: number;
  comparison: string;
  topBehaviour: BehaviourTotal;
}

export function MetricCards({ points, comparison, topBehaviour }: MetricCardsProps): ReactNode {
  const { colors, textScale } = useDesignTokens();
  const columnCount = useContentWidth('wide') >= 2 * MIN_CARD_WIDTH * textScale ? 2 : 1;
  const { name, accent } = getCatalogueIcon(topBehaviour.behaviour.icon);

  return (
    <Grid columnCount={columnCount}>
      <MetricCard
        icon={
          <View style={[styles.pointsTile, { backgroundColor: colors.pointsContainer }]}>
            <Icon name="star" size={22} color="onPointsContainer" />
          </View>
        }
        value={points}
        title="Points earned"
        caption={comparison}
      />
      <MetricCard
        icon={<IconTile name={name} accent={accent} />}
        value={topBehaviour.points}
        title={`For ${topBehaviour.behaviour.name}`}
        caption="Your top behaviour"
      />
    </Grid>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, paddingRight: spacing.sm },
  valueRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm, marginBottom: spacing.sm },
  pointsTile: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: radius.md },
});
