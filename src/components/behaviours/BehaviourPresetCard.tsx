import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { CheckMark } from '@/components/common/CheckMark';
import { Grid } from '@/components/common/Grid';
import { Icon } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import type { BehaviourPreset, BehaviourTemplate } from '@/constants/behaviourPresets';
import { getCatalogueIcon } from '@/constants/icons';
import { useDesignTokens } from '@/context/AppearanceContext';
import { formatCount } from '@/domain/formatCount';
import { includesName } from '@/domain/names';
import { spacing } from '@/theme/spacing';

const MAX_ICON_COUNT = 6;
const CHECK_MARK_SIZE = 24;

interface BehaviourPresetCardProps {
  preset: BehaviourPreset;
  selected: boolean;
  /** The behaviours that the class has, which the preview marks. */
  existingNames?: string[];
  onPress: () => void;
}

function PreviewItem({ behaviour, isInUse }: { behaviour: BehaviourTemplate; isInUse: boolean }): ReactNode {
  const { name, accent } = getCatalogueIcon(behaviour.icon);

  return (
    <View style={styles.item}>
      <IconTile name={name} accent={isInUse ? undefined : accent} />
      <View style={styles.fill}>
        <AppText bold>{behaviour.name}</AppText>
        <AppText variant="caption" color={isInUse ? 'textSecondary' : 'onPointsContainer'}>
          {isInUse ? 'Already in use' : `+${formatCount(behaviour.points, 'point')}`}
        </AppText>
      </View>
    </View>
  );
}

/** A radio button that opens into a preview of its behaviours when it is selected. */
export function BehaviourPresetCard({
  preset,
  selected,
  existingNames = [],
  onPress,
}: BehaviourPresetCardProps): ReactNode {
  const { textScale } = useDesignTokens();
  const summary = preset.behaviours.map(({ name }) => name).join(', ') || 'Add your own afterwards';
  const showsPreview = selected && preset.behaviours.length > 0;

  return (
    <Card
      role="radio"
      aria-label={`${preset.name}: ${summary}`}
      aria-checked={selected}
      selected={selected}
      onPress={onPress}
      style={showsPreview ? styles.expanded : styles.collapsed}
    >
      <View style={styles.header}>
        <CheckMark checked={selected} size={CHECK_MARK_SIZE} />
        <View style={styles.titleRow}>
          <AppText bold style={styles.title}>
            {preset.name}
          </AppText>
          <View style={styles.icons}>
            {!selected &&
              preset.behaviours.slice(0, MAX_ICON_COUNT).map((behaviour, index) => {
                const { name, accent } = getCatalogueIcon(behaviour.icon);
                return <Icon key={index} name={name} accent={accent} size={17} />;
              })}
          </View>
        </View>
      </View>
      {showsPreview ? (
        <Grid columnCount={textScale > 1.2 ? 1 : 2} gap={spacing.compact}>
          {preset.behaviours.map((behaviour, index) => (
            <PreviewItem key={index} behaviour={behaviour} isInUse={includesName(existingNames, behaviour.name)} />
          ))}
        </Grid>
      ) : (
        <AppText variant="caption" color="textSecondary" numberOfLines={3} style={styles.summary}>
          {summary}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  expanded: { gap: spacing.md },
  collapsed: { gap: spacing.xs, paddingVertical: spacing.compact },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.compact },
  titleRow: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  title: { flexGrow: 1, flexShrink: 1 },
  icons: { flexDirection: 'row', gap: spacing.xs },
  summary: { marginLeft: CHECK_MARK_SIZE + spacing.compact },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
});
