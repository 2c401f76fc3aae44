import { useNavigation } from '@react-navigation/native';
import { xor } from 'es-toolkit';
import { selectionAsync } from 'expo-haptics';
import { useEffect, useState } from 'react';

import { getAwardableBehaviours, type AwardRecipients } from '@/domain/awards';
import { sortStudents } from '@/domain/students';
import type { Behaviour, Classroom, Student } from '@/domain/types';
import { useAwardPoints, type AwardControls, type GivenAward } from '@/hooks/useAwardPoints';
import { useStableCallback } from '@/hooks/useStableCallback';

import type { BoardModal, BoardMode } from './types';
import { useAttendance, type Attendance } from './useAttendance';

const DEFAULT_MODE: BoardMode = { type: 'default' };

export interface BoardController {
  classroom: Classroom;
  attendance: Attendance;
  awardControls: AwardControls;
  mode: BoardMode;
  modal: BoardModal | undefined;
  /** Present students only: another device may mark a selected one absent. */
  selectedStudents: Student[];
  pinnedBehaviour: Behaviour | undefined;
  /** The unrevoked awards since Quick award was turned on. */
  quickAwards: GivenAward[];
  setMode: (mode: BoardMode) => void;
  exitMode: () => void;
  /** Opens the paywall instead of a modal that leads to an award, when the teacher has no access. */
  openModal: (modal: BoardModal) => void;
  closeModal: () => void;
  pinBehaviour: (behaviour: Behaviour) => void;
  giveAward: (behaviour: Behaviour, recipients: AwardRecipients) => void;
  pressTile: (student: Student) => void;
  longPressTile: (student: Student) => void;
}

/** The Class Board's mode, its open modal, and what each tap does in them. */
export function useBoardController(classroom: Classroom, onAward: (award: GivenAward) => void): BoardController {
  const navigation = useNavigation();
  const attendance = useAttendance(classroom);
  const awardControls = useAwardPoints(classroom);
  const [mode, setMode] = useState(DEFAULT_MODE);
  const [modal, setModal] = useState<BoardModal>();

  const selectedStudentIds = mode.type === 'select' ? mode.selectedStudentIds : [];
  const quickBatchIds = mode.type === 'quickAward' ? mode.batchIds : [];
  const pinnedBehaviour = getAwardableBehaviours(classroom).find(
    ({ id }) => mode.type === 'quickAward' && id === mode.pinnedBehaviourId,
  );
  // Another device may archive the pinned behaviour.
  if (mode.type === 'quickAward' && !pinnedBehaviour) setMode(DEFAULT_MODE);

  useEffect(
    () =>
      navigation.addListener('blur', () => {
        setMode(DEFAULT_MODE);
        setModal(undefined);
      }),
    [navigation],
  );

  // Stable, so that an award does not render the buttons of the header and the action bar.
  const openModal = useStableCallback((nextModal: BoardModal): void => {
    const leadsToAward = nextModal.type === 'award' || nextModal.type === 'pinBehaviour';
    if (!leadsToAward || awardControls.requireAccess()) setModal(nextModal);
  });

  function giveAward(behaviour: Behaviour, recipients: AwardRecipients): void {
    const award = awardControls.awardPoints(behaviour, recipients);
    if (!award) return;
    setMode((current) =>
      current.type === 'quickAward' ? { ...current, batchIds: [...current.batchIds, award.batchId] } : DEFAULT_MODE,
    );
    onAward(award);
  }

  function toggleSelection(student: Student): void {
    void selectionAsync();
    setMode({ type: 'select', selectedStudentIds: xor(selectedStudentIds, [student.id]) });
  }

  function pressTile(student: Student): void {
    const isAbsent = attendance.absentStudentIds.has(student.id);
    const recipients: AwardRecipients = { students: [student], scope: 'student' };
    if (mode.type === 'attendance') attendance.setAbsent([student.id], !isAbsent);
    else if (isAbsent) openModal({ type: 'absentStudent', student });
    else if (mode.type === 'select') toggleSelection(student);
    else if (pinnedBehaviour) giveAward(pinnedBehaviour, recipients);
    else openModal({ type: 'award', recipients });
  }

  function longPressTile(student: Student): void {
    if (mode.type === 'default' && !attendance.absentStudentIds.has(student.id)) toggleSelection(student);
    else pressTile(student);
  }

  return {
    classroom,
    attendance,
    awardControls,
    mode,
    modal,
    selectedStudents: sortStudents(
      attendance.presentStudents.filter(({ id }) => selectedStudentIds.includes(id)),
      'name',
    ),
    pinnedBehaviour,
    quickAwards: awardControls.givenAwards.filter(({ batchId }) => quickBatchIds.includes(batchId)),
    setMode,
    exitMode: () => setMode(DEFAULT_MODE),
    openModal,
    closeModal: () => setModal(undefined),
    pinBehaviour: ({ id }) => setMode({ type: 'quickAward', pinnedBehaviourId: id, batchIds: quickBatchIds }),
    giveAward,
    pressTile,
    longPressTile,
  };
}
