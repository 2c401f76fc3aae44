import { useState, type ReactNode } from 'react';

import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { Section } from '@/components/common/Section';
import type { IconName } from '@/constants/icons';
import { SOUND_EVENT_NAMES, SOUND_EVENTS, type SoundEvent } from '@/constants/sounds';
import { useDesignTokens } from '@/context/AppearanceContext';
import { getSoundChoice, getSoundName } from '@/domain/sounds';
import { useTeacher } from '@/hooks/useTeacher';

import { SoundSheet } from './SoundSheet';

const EVENT_ICONS: Record<SoundEvent, IconName> = {
  pointsGiven: 'sparkles-outline',
  pointsTakenBack: 'arrow-undo-outline',
  timeUp: 'alarm-outline',
  tooLoud: 'volume-high-outline',
  pickerWinner: 'trophy-outline',
};

export function SoundsSection(): ReactNode {
  const { soundPrefs } = useTeacher();
  const { reducedStimulation } = useDesignTokens();
  const [editedEvent, setEditedEvent] = useState<SoundEvent | null>(null);

  return (
    <>
      <Section title="Sounds" detail={reducedStimulation ? 'Calm mode mutes the points sounds' : undefined}>
        <ListGroup>
          {SOUND_EVENTS.map((event) => (
            <ListRow
              key={event}
              icon={EVENT_ICONS[event]}
              title={SOUND_EVENT_NAMES[event]}
              value={getSoundName(getSoundChoice(soundPrefs, event))}
              onPress={() => setEditedEvent(event)}
            />
          ))}
        </ListGroup>
      </Section>
      {editedEvent && <SoundSheet event={editedEvent} onClose={() => setEditedEvent(null)} />}
    </>
  );
}
