import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { Icon } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { getCatalogueIcon } from '@/constants/icons';
import { formatCount } from '@/domain/formatCount';
import type { Behaviour } from '@/domain/types';
import { spacing } from '@/theme/spacing';

export function BehaviourRow({ behaviour, onPress }: { behaviour: Behaviour; onPress: () => void }): ReactNode {
  const { name, accent } = getCatalogueIcon(behaviour.icon);

  return (
    <ListRow
      bold
      aria-label={`Edit ${behaviour.name}, ${formatCount(behaviour.points, 'point')}`}
      leading={<IconTile name={name} accent={accent} />}
      title={behaviour.name}
      trailing={
        <>
          <Badge large label={`+${behaviour.points}`} />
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
