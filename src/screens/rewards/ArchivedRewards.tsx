import type { ReactNode } from 'react';

import { IconTile } from '@/components/common/IconTile';
import { ListGroup } from '@/components/common/ListGroup';
import { RestoreRow } from '@/components/common/RestoreRow';
import { Section } from '@/components/common/Section';
import { getCatalogueIcon } from '@/constants/icons';
import { formatCount } from '@/domain/formatCount';
import type { Classroom } from '@/domain/types';
import { useEnqueueOperations } from '@/hooks/useEnqueueOperations';

export function ArchivedRewards({ classroom }: { classroom: Classroom }): ReactNode {
  const enqueueOperations = useEnqueueOperations();
  const rewards = classroom.rewards.filter((reward) => reward.archived);
  if (rewards.length === 0) return null;

  return (
    <Section title="Archived" detail="Still shown in History">
      <ListGroup dividerInset={68}>
        {rewards.map(({ id, name, cost, icon }) => (
          <RestoreRow
            key={id}
            leading={<IconTile name={getCatalogueIcon(icon).name} />}
            title={name}
            subtitle={formatCount(cost, 'point')}
            onRestore={() =>
              enqueueOperations({ type: 'update_reward', classId: classroom.id, rewardId: id, archived: false })
            }
          />
        ))}
      </ListGroup>
    </Section>
  );
}
