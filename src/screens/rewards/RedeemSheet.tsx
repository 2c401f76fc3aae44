import { useState, type ReactNode } from 'react';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Sheet } from '@/components/common/Sheet';
import { StudentChecklist } from '@/components/students/StudentChecklist';
import { formatRecipients } from '@/domain/awards';
import { formatCount } from '@/domain/formatCount';
import { canAfford, describeShortfall } from '@/domain/rewards';
import type { Reward, Student } from '@/domain/types';

import { RedeemingStudentCard } from './RedeemingStudentCard';

/** A longer name moves to the subtitle, since a title of several lines leaves no room for the students. */
const MAX_TITLE_NAME_LENGTH = 20;

interface RedeemSheetProps {
  reward: Reward;
  students: Student[];
  /** Redeems for this student only. Without one, the teacher chooses among `students`. */
  student?: Student;
  onRedeem: (recipients: Student[]) => void;
  onClose: () => void;
}

export function RedeemSheet({ reward, students, student, onRedeem, onClose }: RedeemSheetProps): ReactNode {
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const recipients = student ? [student] : students.filter(({ id }) => selectedIds.includes(id));
  const shortfall = describeShortfall(recipients, reward);
  const canRedeem = recipients.length > 0 && !shortfall;
  const eligibleIds = students.filter((candidate) => canAfford(candidate, reward)).map(({ id }) => id);
  const eligibleSelectedIds = selectedIds.filter((id) => eligibleIds.includes(id));
  const hasSelectedAll = eligibleSelectedIds.length === eligibleIds.length;
  const cost = formatCount(reward.cost, 'point');
  const isNameInTitle = reward.name.length <= MAX_TITLE_NAME_LENGTH;
  const subject = isNameInTitle ? 'It' : reward.name;

  const redeemReward = (): void => {
    onRedeem(recipients);
    onClose();
  };

  return (
    <Sheet
      title={isNameInTitle ? `Redeem: ${reward.name}` : 'Redeem'}
      subtitle={
        student ? `${subject} costs ${cost} from their balance.` : `Choose one or more. ${subject} costs ${cost} each.`
      }
      onClose={onClose}
      footer={
        <>
          {shortfall && (
            <Banner
              tone="error"
              icon="alert-circle-outline"
              title="Not enough points"
              message={shortfall}
              action={
                eligibleSelectedIds.length > 0
                  ? { label: 'Leave out', onPress: () => setSelectedIds(eligibleSelectedIds) }
                  : undefined
              }
            />
          )}
          <Button
            label={canRedeem ? `Redeem for ${formatRecipients({ students: recipients, scope: 'student' })}` : 'Redeem'}
            disabled={!canRedeem}
            onPress={redeemReward}
          />
        </>
      }
    >
      {student ? (
        <RedeemingStudentCard student={student} />
      ) : (
        <>
          {eligibleIds.length > 1 && (
            <Button
              small
              variant="tonal"
              label={hasSelectedAll ? 'Clear selection' : `Select all ${eligibleIds.length} who can afford it`}
              onPress={() => setSelectedIds(hasSelectedAll ? [] : eligibleIds)}
            />
          )}
          <StudentChecklist students={students} selectedIds={selectedIds} onChange={setSelectedIds} />
        </>
      )}
      {students.length === 0 && (
        <EmptyState
          compact
          illustration="emptyStudents"
          title="No students yet"
          message="Add students to this class, and they can spend their points here."
        />
      )}
    </Sheet>
  );
}
