import { useDesignTokens } from '@/context/AppearanceContext';
import { INITIAL_PICKER_ROUND, pickStudent, resetRound } from '@/domain/tools/namePicker';
import { selectStudents } from '@/domain/tools/selectStudents';
import type { Student } from '@/domain/types';
import { usePlaySound } from '@/hooks/usePlaySound';
import { useStoredValue } from '@/hooks/useStoredValue';
import { announceMessage } from '@/services/screenReader';

import { useDelayedReveal } from '../common/useDelayedReveal';

const SHUFFLE_DURATION_MS = 1400;

interface NamePicker {
  isPicking: boolean;
  winner: Student | undefined;
  /** The present students who have had a turn in this round, the latest first. */
  pickedStudents: Student[];
  pickName: () => void;
  startNewRound: () => void;
}

export function useNamePicker(classId: string, presentStudents: Student[]): NamePicker {
  const { reducedMotion, reducedStimulation } = useDesignTokens();
  const playSound = usePlaySound();
  const [round, setRound] = useStoredValue(`tools.namePicker.v1.${classId}`, INITIAL_PICKER_ROUND);

  function findStudent(studentId: string | null): Student | undefined {
    return presentStudents.find(({ id }) => id === studentId);
  }

  // The pick happens after the animation, so that leaving midway costs nobody their turn.
  const reveal = useDelayedReveal(reducedMotion || reducedStimulation ? 0 : SHUFFLE_DURATION_MS, () => {
    const presentIds = presentStudents.map((student) => student.id);
    const nextRound = pickStudent(round, presentIds, Math.random);
    setRound(nextRound);
    playSound('pickerWinner');
    announceMessage(`It’s your turn, ${findStudent(nextRound.lastPickedId)?.nickname}`);
  });

  return {
    isPicking: reveal.status === 'pending',
    winner: reveal.status === 'revealed' ? findStudent(round.lastPickedId) : undefined,
    pickedStudents: selectStudents(presentStudents, round.pickedIds).reverse(),
    pickName: reveal.start,
    startNewRound() {
      reveal.cancel();
      setRound(resetRound(round));
    },
  };
}
