import type { ReactNode } from 'react';

import { Icon } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { Section } from '@/components/common/Section';
import { getCatalogueIcon } from '@/constants/icons';
import { getCapacityError } from '@/domain/capacity';
import { formatCount } from '@/domain/formatCount';
import { getRewardSuggestions } from '@/domain/rewards';
import type { Classroom } from '@/domain/types';
import { useEnqueueOperations } from '@/hooks/useEnqueueOperations';
import { createId } from '@/services/ids';

export function RewardSuggestions({ classroom }: { classroom: Classroom }): ReactNode {
  const enqueueOperations = useEnqueueOperations();
  const suggestions = getRewardSuggestions(classroom);
  if (suggestions.length === 0 || getCapacityError(classroom, 'rewards')) return null;

  return (
    <Section title="Ideas" detail="Tap to add">
      <ListGroup dividerInset={68}>
        {suggestions.map((suggestion) => {
          const { name: iconName, accent } = getCatalogueIcon(suggestion.icon);
          const cost = formatCount(suggestion.cost, 'point');
          return (
            <ListRow
              key={suggestion.name}
              bold
              aria-label={`Add ${suggestion.name}, ${cost}`}
              leading={<IconTile name={iconName} accent={accent} />}
              title={suggestion.name}
              subtitle={cost}
              trailing={<Icon name="add-circle" size={28} color="primary" />}
              onPress={() =>
                enqueueOperations({ type: 'create_reward', classId: classroom.id, rewardId: createId(), ...suggestion })
              }
            />
          );
        })}
      </ListGroup>
    </Section>
  );
}
