import { useRef, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';

import { Button } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { FormSheet } from '@/components/common/FormSheet';
import { FormTextField } from '@/components/common/FormTextField';
import { ListGroup } from '@/components/common/ListGroup';
import { SwitchRow } from '@/components/common/SwitchRow';
import { MAX_NAME_LENGTH } from '@/constants/limits';
import { GOAL_SCHEMA } from '@/domain/classroomSchemas';
import { formatCount } from '@/domain/formatCount';
import { isGoalReached } from '@/domain/goal';
import type { Classroom, Goal } from '@/domain/types';
import { useEnqueueOperations } from '@/hooks/useEnqueueOperations';

import { GoalGrowthPreview } from './GoalGrowthPreview';
import { GoalTargetSuggestions } from './GoalTargetSuggestions';

interface GoalSheetProps {
  classroom: Classroom;
  onClose: () => void;
}

/** Sets, edits or removes the class goal. An edit keeps the progress; a reached goal offers to start again. */
export function GoalSheet({ classroom, onClose }: GoalSheetProps): ReactNode {
  const { id: classId, goal } = classroom;
  const enqueueOperations = useEnqueueOperations();
  const targetRef = useRef<TextInput>(null);
  const [resetsProgress, setResetsProgress] = useState(goal !== null && isGoalReached(goal));
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);

  const saveGoal = ({ name, targetPoints }: Pick<Goal, 'name' | 'targetPoints'>): void => {
    const startedAt = goal && !resetsProgress ? goal.startedAt : new Date().toISOString();
    enqueueOperations({ type: 'set_goal', classId, goal: { name, targetPoints, startedAt } });
  };

  const removeGoal = (): void => {
    enqueueOperations({ type: 'set_goal', classId, goal: null });
    onClose();
  };

  return (
    <FormSheet
      title={goal ? 'Edit class goal' : 'Set a class goal'}
      subtitle="Every point earned helps the oak grow."
      initialValues={{ name: goal?.name ?? '', targetPoints: String(goal?.targetPoints ?? '') }}
      schema={GOAL_SCHEMA}
      submitLabel={goal && !resetsProgress ? 'Save' : 'Start new goal'}
      secondaryAction={goal && <Button variant="outline" label="Remove" onPress={() => setIsConfirmingRemoval(true)} />}
      onSubmit={saveGoal}
      onClose={onClose}
    >
      <GoalGrowthPreview />
      <FormTextField
        name="name"
        label="Goal"
        icon="flag-outline"
        placeholder="Such as Class picnic"
        maxCharacters={MAX_NAME_LENGTH}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => targetRef.current?.focus()}
      />
      <FormTextField
        ref={targetRef}
        name="targetPoints"
        label="Points to reach"
        icon="star-outline"
        inputMode="numeric"
      />
      <GoalTargetSuggestions classroom={classroom} />
      {goal && goal.progressPoints > 0 && (
        <ListGroup>
          <SwitchRow
            title="Start again from 0"
            subtitle={`The class has ${formatCount(goal.progressPoints, 'point')} towards this goal`}
            value={resetsProgress}
            onChange={setResetsProgress}
          />
        </ListGroup>
      )}
      {isConfirmingRemoval && (
        <ConfirmDialog
          destructive
          title="Remove the class goal?"
          message="Its progress will be lost. Students keep all their points."
          confirmLabel="Remove goal"
          onConfirm={removeGoal}
          onCancel={() => setIsConfirmingRemoval(false)}
        />
      )}
    </FormSheet>
  );
}
