import { useEffect, type ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { CheckMark } from '@/components/common/CheckMark';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { Sheet } from '@/components/common/Sheet';
import { DEFAULT_SOUNDS, SOUND_EVENT_NAMES, SOUND_IDS, type SoundChoice, type SoundEvent } from '@/constants/sounds';
import { useServices } from '@/context/ServicesContext';
import { getSoundChoice, getSoundName } from '@/domain/sounds';
import { useEnqueueOperations } from '@/hooks/useEnqueueOperations';
import { useTeacher } from '@/hooks/useTeacher';

export function SoundSheet({ event, onClose }: { event: SoundEvent; onClose: () => void }): ReactNode {
  const { soundPlayer } = useServices();
  const enqueueOperations = useEnqueueOperations();
  const selectedChoice = getSoundChoice(useTeacher().soundPrefs, event);
  const defaultSoundId = DEFAULT_SOUNDS[event];
  const choices: SoundChoice[] = ['none', defaultSoundId, ...SOUND_IDS.filter((id) => id !== defaultSoundId)];

  useEffect(() => soundPlayer.preload(SOUND_IDS), [soundPlayer]);

  function selectChoice(choice: SoundChoice): void {
    if (choice !== 'none') soundPlayer.play(choice);
    if (choice !== selectedChoice) enqueueOperations({ type: 'update_teacher', soundPrefs: { [event]: choice } });
  }

  return (
    <Sheet
      title={SOUND_EVENT_NAMES[event]}
      subtitle="Tap a sound to hear it and choose it"
      footer={<Button label="Done" onPress={onClose} />}
      onClose={onClose}
    >
      <ListGroup role="radiogroup" aria-label="Sound">
        {choices.map((choice) => (
          <ListRow
            key={choice}
            role="radio"
            aria-checked={choice === selectedChoice}
            bold={choice === selectedChoice}
            icon={choice === 'none' ? 'volume-mute-outline' : 'play-circle-outline'}
            title={getSoundName(choice)}
            subtitle={choice === defaultSoundId ? 'Default' : undefined}
            trailing={<CheckMark checked={choice === selectedChoice} />}
            onPress={() => selectChoice(choice)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
