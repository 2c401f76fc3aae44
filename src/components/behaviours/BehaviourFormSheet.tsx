import { useState, type ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { FormSheet } from '@/components/common/FormSheet';
import { FormTextField } from '@/components/common/FormTextField';
import { IconPicker } from '@/components/common/IconPicker';
import { LimitDialog } from '@/components/common/LimitDialog';
import { Section } from '@/components/common/Section';
import type { BehaviourTemplate } from '@/constants/behaviourPresets';
import { BEHAVIOUR_ICONS, getUnusedIconName } from '@/constants/icons';
import { MAX_BEHAVIOUR_NAME_LENGTH, MIN_BEHAVIOUR_POINTS } from '@/constants/limits';
import { useShowToast } from '@/context/ToastContext';
import { getCapacityError } from '@/domain/capacity';
import { getChangedFields } from '@/domain/changedFields';
import { buildBehaviourSchema } from '@/domain/classroomSchemas';
import type { Behaviour, Classroom } from '@/domain/types';
import { useEnqueueOperations } from '@/hooks/useEnqueueOperations';
import { createId } from '@/services/ids';

import { PointsPicker } from './PointsPicker';

interface BehaviourFormSheetProps {
  classroom: Classroom;
  /** The behaviour to edit. Without one, the form creates a behaviour. */
  behaviour?: Behaviour;
  onClose: () => void;
}

export function BehaviourFormSheet({ classroom, behaviour, onClose }: BehaviourFormSheetProps): ReactNode {
  const enqueueOperations = useEnqueueOperations();
  const showToast = useShowToast();
  const classId = classroom.id;
  const siblings = classroom.behaviours.filter(({ id }) => id !== behaviour?.id);
  const [initialValues] = useState<BehaviourTemplate>({
    name: behaviour?.name ?? '',
    points: behaviour?.points ?? MIN_BEHAVIOUR_POINTS,
    icon: behaviour?.icon ?? getUnusedIconName(BEHAVIOUR_ICONS, siblings),
  });
  const [capacityError] = useState(!behaviour && getCapacityError(classroom, 'behaviours'));

  if (capacityError) return <LimitDialog message={capacityError} onClose={onClose} />;

  const saveBehaviour = (fields: BehaviourTemplate): void => {
    const changes = getChangedFields(initialValues, fields);
    if (!behaviour) enqueueOperations({ type: 'create_behaviour', classId, behaviourId: createId(), ...fields });
    else if (changes) enqueueOperations({ type: 'update_behaviour', classId, behaviourId: behaviour.id, ...changes });
  };

  const archiveBehaviour = ({ id, name }: Behaviour): void => {
    enqueueOperations({ type: 'update_behaviour', classId, behaviourId: id, archived: true });
    showToast(`${name} archived`);
    onClose();
  };

  return (
    <FormSheet
      title={behaviour ? 'Edit behaviour' : 'New behaviour'}
      initialValues={initialValues}
      schema={buildBehaviourSchema(siblings)}
      secondaryAction={
        behaviour && (
          <Button
            variant="outline"
            icon="archive-outline"
            label="Archive"
            onPress={() => archiveBehaviour(behaviour)}
          />
        )
      }
      onSubmit={saveBehaviour}
      onClose={onClose}
    >
      {({ values, setFieldValue }) => (
        <>
          <FormTextField
            name="name"
            label="Name"
            icon="text-outline"
            placeholder="Such as Helping a friend"
            maxCharacters={MAX_BEHAVIOUR_NAME_LENGTH}
          />
          <Section title="Points" detail={behaviour && 'Past awards keep their value'}>
            <PointsPicker value={values.points} onChange={(points) => setFieldValue('points', points)} />
          </Section>
          <IconPicker icons={BEHAVIOUR_ICONS} value={values.icon} onChange={(icon) => setFieldValue('icon', icon)} />
        </>
      )}
    </FormSheet>
  );
}
