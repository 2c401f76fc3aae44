import type { ReactNode } from 'react';

import { AvatarStack } from '@/components/common/AvatarStack';
import { Banner } from '@/components/common/Banner';
import { formatRecipients, getIndividualRecipient, type AwardRecipients } from '@/domain/awards';
import { formatCount } from '@/domain/formatCount';
import { getDeficit } from '@/domain/points';

import { AwardSheetHeader } from './AwardSheetHeader';
import { BehaviourSheet, type BehaviourSheetProps } from './BehaviourSheet';

interface AwardSheetProps extends Pick<BehaviourSheetProps, 'classroom' | 'onPick' | 'onClose' | 'footer'> {
  recipients: AwardRecipients;
  /** The absent students that `recipients` leaves out. */
  absentCount?: number;
}

/** Asks which behaviour to award to `recipients`. Pass the answer to `awardPoints` from `useAwardPoints`. */
export function AwardSheet({ recipients, absentCount = 0, ...sheetProps }: AwardSheetProps): ReactNode {
  const { classroom } = sheetProps;
  const { students } = recipients;
  const student = classroom.students.find(({ id }) => id === getIndividualRecipient(recipients)?.id);
  const group = classroom.groups.find(({ id }) => id === student?.groupId);
  const deficit = student ? getDeficit(student) : 0;
  const recipientText = `Points for ${students.length > 1 ? 'each of ' : ''}${formatCount(students.length, 'student')}`;

  return (
    <BehaviourSheet
      {...sheetProps}
      title={formatRecipients(recipients)}
      subtitle={absentCount > 0 ? `${recipientText} · ${absentCount} away` : recipientText}
      header={student && <AwardSheetHeader student={student} group={group} />}
    >
      {!student && <AvatarStack showRemainder students={students} maxCount={7} ringColor="background" />}
      {deficit > 0 && (
        <Banner
          tone="warning"
          icon="information-circle-outline"
          title={`The next ${formatCount(deficit, 'point')} will make up for a reward`}
          message="An award was taken back after it was spent."
        />
      )}
    </BehaviourSheet>
  );
}
