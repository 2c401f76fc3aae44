import { useRef, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';

import { Button } from '@/components/common/Button';
import { FormSheet } from '@/components/common/FormSheet';
import { FormTextField } from '@/components/common/FormTextField';
import { IconPicker } from '@/components/common/IconPicker';
import { LimitDialog } from '@/components/common/LimitDialog';
import { getUnusedIconName, REWARD_ICONS } from '@/constants/icons';
import { MAX_NAME_LENGTH, MAX_REWARD_COST, MIN_REWARD_COST } from '@/constants/limits';
import type { RewardTemplate } from '@/constants/rewardSuggestions';
import { useShowToast } from '@/context/ToastContext';
import { getCapacityError } from '@/domain/capacity';
import { getChangedFields } from '@/domain/changedFields';
import { buildRewardSchema } from '@/domain/classroomSchemas';
import type { Classroom, Reward } from '@/domain/types';
import { useEnqueueOperations } from '@/hooks/useEnqueueOperations';
import { createId } from '@/services/ids';

interface RewardFormSheetProps {
  classroom: Classroom;
  /** The reward to edit. Without one, the form creates a reward. */
  reward?: Reward;
  onClose: () => void;
}

export function RewardFormSheet({ classroom, reward, onClose }: RewardFormSheetProps): ReactNode {
  const enqueueOperations = useEnqueueOperations();
  const showToast = useShowToast();
  const costRef = useRef<TextInput>(null);
  const classId = classroom.id;
  const siblings = classroom.rewards.filter(({ id }) => id !== reward?.id);
  const [capacityError] = useState(!reward && getCapacityError(classroom, 'rewards'));

  if (capacityError) return <LimitDialog message={capacityError} onClose={onClose} />;

  const saveReward = (fields: RewardTemplate): void => {
    if (!reward) return enqueueOperations({ type: 'create_reward', classId, rewardId: createId(), ...fields });
    const changes = getChangedFields(reward, fields);
    if (changes) enqueueOperations({ type: 'update_reward', classId, rewardId: reward.id, ...changes });
  };

  const archiveReward = ({ id, name }: Reward): void => {
    enqueueOperations({ type: 'update_reward', classId, rewardId: id, archived: true });
    showToast(`${name} archived`);
    onClose();
  };

  return (
    <FormSheet
      title={reward ? 'Edit reward' : 'New reward'}
      initialValues={{
        name: reward?.name ?? '',
        cost: String(reward?.cost ?? ''),
        icon: reward?.icon ?? getUnusedIconName(REWARD_ICONS, siblings),
      }}
      schema={buildRewardSchema(siblings)}
      secondaryAction={
        reward && (
          <Button variant="outline" icon="archive-outline" label="Archive" onPress={() => archiveReward(reward)} />
        )
      }
      onSubmit={saveReward}
      onClose={onClose}
    >
      {({ values, setFieldValue }) => (
        <>
          <FormTextField
            name="name"
            label="Name"
            icon="gift-outline"
            placeholder="Such as Teacher’s chair"
            maxCharacters={MAX_NAME_LENGTH}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => costRef.current?.focus()}
          />
          <FormTextField
            ref={costRef}
            name="cost"
            label="Cost"
            detail={`${MIN_REWARD_COST} to ${MAX_REWARD_COST} points`}
            icon="star-outline"
            inputMode="numeric"
          />
          <IconPicker icons={REWARD_ICONS} value={values.icon} onChange={(icon) => setFieldValue('icon', icon)} />
        </>
      )}
    </FormSheet>
  );
}
