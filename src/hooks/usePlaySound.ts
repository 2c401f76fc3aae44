import { useEffect } from 'react';

import { isSoundId, SOUND_EVENTS, type SoundEvent } from '@/constants/sounds';
import { useDesignTokens } from '@/context/AppearanceContext';
import { useServices } from '@/context/ServicesContext';
import { getSoundChoice } from '@/domain/sounds';

import { useTeacher } from './useTeacher';

const AWARD_EVENTS: readonly SoundEvent[] = ['pointsGiven', 'pointsTakenBack'];

/** Returns a function that plays the teacher's sound for an event. `reducedStimulation` mutes the award events. */
export function usePlaySound(): (event: SoundEvent) => void {
  const { soundPlayer } = useServices();
  const { soundPrefs } = useTeacher();
  const { reducedStimulation } = useDesignTokens();

  useEffect(() => {
    soundPlayer.preload(SOUND_EVENTS.map((event) => getSoundChoice(soundPrefs, event)).filter(isSoundId));
  }, [soundPlayer, soundPrefs]);

  return (event) => {
    const choice = getSoundChoice(soundPrefs, event);
    const isMuted = reducedStimulation && AWARD_EVENTS.includes(event);
    if (choice !== 'none' && !isMuted) soundPlayer.play(choice);
  };
}
