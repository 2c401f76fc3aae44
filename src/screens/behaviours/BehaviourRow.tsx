import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { Icon } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { getCatalogueIcon } from '@/constants/icons';
import { useDesignTokens } from '@/context/AppearanceContext';
import { formatCount } from '@/domain/formatCount';
import type { Behaviour } from '@/domain/types';
import { spacing } from '@/theme/spacing';

interface BehaviourRowProps {
  behaviour: Behaviour;
  /** Moves the points under the name, as larger text also does, to leave the name the whole width. */
  compact: boolean;
  onPress: () => void;
}

export function BehaviourRow({ behaviour, compact, onPress }: BehaviourRowProps): ReactNode {
  const { textScale } = useDesignTokens();
  const hasBadge = !compact && textScale <= 1.2;
  const points = formatCount(behaviour.points, 'point');
  const { name, accent } = getCatalogueIcon(behaviour.icon);

  return (
    <ListRow
      bold
      aria-label={`Edit ${behaviour.name}, ${points}`}
      leading={<IconTile name={name} accent={accent} />}
      title={behaviour.name}
      subtitle={hasBadge ? undefined : `+${points}`}
      trailing={
        <>
          {hasBadge && <Badge large label={`+${behaviour.points}`} />}
          <Icon name="chevron-forward" size={18} color="outline" />
        </>
      }
      onPress={onPress}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 64, paddingLeft: 0, paddingRight: spacing.compact },
});
