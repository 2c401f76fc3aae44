import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { getCatalogueIcon } from '@/constants/icons';
import { formatCount } from '@/domain/formatCount';
import type { Behaviour } from '@/domain/types';
import { spacing } from '@/theme/spacing';

/** A longer word would break in the middle at the body size. */
const LONG_WORD_PATTERN = /\S{12,}/;

interface BehaviourCardProps {
  behaviour: Behaviour;
  /** The key that picks this behaviour. */
  shortcutDigit?: number;
  selected?: boolean;
  onPress: () => void;
}

export function BehaviourCard({ behaviour, shortcutDigit, selected, onPress }: BehaviourCardProps): ReactNode {
  const { name, points } = behaviour;
  const icon = getCatalogueIcon(behaviour.icon);

  return (
    <Card
      aria-label={`${name}, ${formatCount(points, 'point')}`}
      selected={selected}
      onPress={onPress}
      style={styles.card}
    >
      <IconTile name={icon.name} accent={icon.accent} size={56} />
      <AppText bold align="center" variant={LONG_WORD_PATTERN.test(name) ? 'caption' : 'body'} style={styles.name}>
        {name}
      </AppText>
      <Badge label={`+${points}`} />
      {shortcutDigit && (
        <AppText variant="caption" color="textSecondary" style={styles.shortcut}>
          {shortcutDigit}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xs,
    paddingVertical: 14,
  },
  name: { alignSelf: 'stretch', marginTop: spacing.sm, marginBottom: spacing.xs },
  shortcut: { position: 'absolute', top: spacing.sm, left: spacing.compact },
});
