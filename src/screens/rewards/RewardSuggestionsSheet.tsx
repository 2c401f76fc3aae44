import { xor } from 'es-toolkit';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { CheckMark } from '@/components/common/CheckMark';
import { FieldError } from '@/components/common/FieldError';
import { IconTile } from '@/components/common/IconTile';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { Sheet } from '@/components/common/Sheet';
import { getCatalogueIcon } from '@/constants/icons';
import { getCapacityError } from '@/domain/capacity';
import { formatCount } from '@/domain/formatCount';
import { getRewardSuggestions } from '@/domain/rewards';
import type { Classroom, OperationInput } from '@/domain/types';
import { useEnqueueOperations } from '@/hooks/useEnqueueOperations';
import { createId } from '@/services/ids';

interface RewardSuggestionsSheetProps {
  classroom: Classroom;
  onClose: () => void;
}

export function RewardSuggestionsSheet({ classroom, onClose }: RewardSuggestionsSheetProps): ReactNode {
  const enqueueOperations = useEnqueueOperations();
  const [selectedNames, setSelectedNames] = useState<string[]>([]);
  const suggestions = getRewardSuggestions(classroom);
  const selection = suggestions.filter(({ name }) => selectedNames.includes(name));
  const capacityError = getCapacityError(classroom, 'rewards', selection.length);

  const addRewards = (): void => {
    enqueueOperations(
      ...selection.map((template): OperationInput => ({
        type: 'create_reward',
        classId: classroom.id,
        rewardId: createId(),
        ...template,
      })),
    );
    onClose();
  };

  return (
    <Sheet
      title="Reward ideas"
      subtitle="You can change their names and costs later."
      onClose={onClose}
      footer={
        <>
          {capacityError && <FieldError message={capacityError} />}
          <Button
            label={selection.length === 0 ? 'Add rewards' : `Add ${formatCount(selection.length, 'reward')}`}
            disabled={selection.length === 0 || Boolean(capacityError)}
            onPress={addRewards}
          />
        </>
      }
    >
      <ListGroup dividerInset={68}>
        {suggestions.map(({ name, cost, icon }) => (
          <ListRow
            key={name}
            bold
            role="checkbox"
            aria-checked={selectedNames.includes(name)}
            leading={<IconTile name={getCatalogueIcon(icon).name} accent={getCatalogueIcon(icon).accent} />}
            title={name}
            subtitle={formatCount(cost, 'point')}
            trailing={<CheckMark checked={selectedNames.includes(name)} />}
            onPress={() => setSelectedNames(xor(selectedNames, [name]))}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
