import type { ReactNode } from 'react';

import { Avatar } from '@/components/common/Avatar';
import { Button } from '@/components/common/Button';
import { Dialog } from '@/components/common/Dialog';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { formatRecipients } from '@/domain/awards';
import { getRewardName } from '@/domain/entityNames';
import { formatCount } from '@/domain/formatCount';
import type { SpentAward } from '@/domain/spentAwards';
import type { Classroom, Redemption } from '@/domain/types';

interface SpentPointsDialogProps {
  classroom: Classroom;
  spentAwards: SpentAward[];
  actionLabel: string;
  /** Receives the redemptions to revoke together with the award. */
  onConfirm: (redemptions: Redemption[]) => void;
  onCancel: () => void;
}

export function SpentPointsDialog(props: SpentPointsDialogProps): ReactNode {
  const { classroom, spentAwards, actionLabel, onConfirm, onCancel } = props;
  const students = spentAwards.map(({ student }) => student);
  const redemptions = spentAwards.flatMap((spentAward) => spentAward.redemptions);
  const subject = `${formatRecipients({ students, scope: 'student' })} ${students.length === 1 ? 'has' : 'have'}`;
  const rewardNoun = redemptions.length > 1 ? 'rewards' : 'reward';

  return (
    <Dialog
      title={`${subject} already spent these points`}
      message={`If they keep the ${rewardNoun}, their balance shows 0 until new points make up the difference.`}
      onClose={onCancel}
      actions={
        <>
          {redemptions.length > 0 && (
            <Button label={`${actionLabel} and undo ${rewardNoun}`} onPress={() => onConfirm(redemptions)} />
          )}
          <Button variant="tonal" label={`${actionLabel}, keep ${rewardNoun}`} onPress={() => onConfirm([])} />
          <Button variant="link" label="Cancel" onPress={onCancel} />
        </>
      }
    >
      {redemptions.length > 0 && (
        <ListGroup dividerInset={68}>
          {spentAwards.flatMap(({ student, redemptions: studentRedemptions }) =>
            studentRedemptions.map(({ id, rewardId, cost }) => (
              <ListRow
                key={id}
                bold
                leading={<Avatar avatarId={student.avatarId} />}
                title={getRewardName(classroom, rewardId)}
                subtitle={`${student.nickname} · ${formatCount(cost, 'point')}`}
              />
            )),
          )}
        </ListGroup>
      )}
    </Dialog>
  );
}
