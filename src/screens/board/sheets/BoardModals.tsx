import type { ReactNode } from 'react';

import { AwardSheet } from '@/components/award/AwardSheet';
import { BehaviourSheet } from '@/components/award/BehaviourSheet';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { GoalSheet } from '@/components/goal/GoalSheet';
import { DOUBLE_TAP_INTERVAL_MS } from '@/constants/gestures';
import { getIndividualRecipient } from '@/domain/awards';

import { HistorySheet } from '../history/HistorySheet';
import { ShortcutsDialog } from '../keyboard/ShortcutsDialog';
import type { BoardController } from '../useBoardController';
import { ClassroomMenuSheet } from './ClassroomMenuSheet';
import { StudentLinks } from './StudentLinks';

/** Renders the sheet or dialog that `board.modal` names. */
export function BoardModals({ board }: { board: BoardController }): ReactNode {
  const { classroom, modal, closeModal } = board;

  switch (modal?.type) {
    case 'award': {
      const student = getIndividualRecipient(modal.recipients);
      return (
        <AwardSheet
          classroom={classroom}
          recipients={modal.recipients}
          absentCount={modal.absentCount}
          footer={student && <StudentLinks classId={classroom.id} studentId={student.id} onNavigate={closeModal} />}
          onPick={(behaviour) => board.giveAward(behaviour, modal.recipients)}
          onClose={closeModal}
        />
      );
    }
    case 'pinBehaviour':
      return (
        <BehaviourSheet
          classroom={classroom}
          title="Quick award"
          subtitle="Pin a behaviour. Each tap on a student then gives it."
          selectedBehaviourId={board.pinnedBehaviour?.id}
          // The second tap of a double tap would otherwise award the student under the sheet.
          closeDelayMs={DOUBLE_TAP_INTERVAL_MS}
          onPick={board.pinBehaviour}
          onClose={closeModal}
        />
      );
    case 'absentStudent':
      return (
        <ConfirmDialog
          title={`${modal.student.nickname} is away today`}
          message="Students who are away are skipped by whole-class and group awards, and by the pickers."
          confirmLabel="Mark present"
          onConfirm={() => {
            board.attendance.setAbsent([modal.student.id], false);
            closeModal();
          }}
          onCancel={closeModal}
        />
      );
    case 'history':
      return <HistorySheet classroom={classroom} onClose={closeModal} />;
    case 'menu':
      return (
        <ClassroomMenuSheet
          classroom={classroom}
          onShowShortcuts={() => board.openModal({ type: 'shortcuts' })}
          onClose={closeModal}
        />
      );
    case 'goal':
      return <GoalSheet classroom={classroom} onClose={closeModal} />;
    case 'shortcuts':
      return <ShortcutsDialog onClose={closeModal} />;
    case undefined:
      return null;
  }
}
