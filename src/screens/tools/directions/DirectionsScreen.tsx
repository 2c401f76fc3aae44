import { useState, type ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { ButtonRow } from '@/components/common/ButtonRow';
import { usePlaySound } from '@/hooks/usePlaySound';
import { announceMessage } from '@/services/screenReader';

import { EditableListTool, type ListToolProps } from '../lists/EditableListTool';
import { ToolLayout } from '../common/ToolLayout';
import { DirectionsScene } from './DirectionsScene';

function Directions({ items: steps, onEdit }: ListToolProps): ReactNode {
  const playSound = usePlaySound();
  const [selectedIndex, setSelectedIndex] = useState(0);
  // `steps.length` stands for all steps done. Another device may shorten the list.
  const stepIndex = Math.min(selectedIndex, steps.length);
  const isComplete = stepIndex === steps.length;
  const advanceLabel = stepIndex === steps.length - 1 ? 'Finish' : 'Next step';

  function showStep(index: number): void {
    setSelectedIndex(index);
    const step = steps[index];
    announceMessage(step ? `Step ${index + 1}: ${step}` : 'All done');
    if (!step) playSound('pickerWinner');
  }

  return (
    <ToolLayout
      subtitle={isComplete ? 'All done' : `Step ${stepIndex + 1} of ${steps.length}`}
      headerAction={<Button variant="link" label="Edit" onPress={onEdit} />}
      renderStage={(size) => <DirectionsScene size={size} steps={steps} stepIndex={stepIndex} onSelect={showStep} />}
      actions={
        <ButtonRow>
          <Button variant="tonal" label="Previous" disabled={stepIndex === 0} onPress={() => showStep(stepIndex - 1)} />
          <Button
            grow
            label={isComplete ? 'Start again' : advanceLabel}
            onPress={() => showStep(isComplete ? 0 : stepIndex + 1)}
          />
        </ButtonRow>
      }
    />
  );
}

export function DirectionsScreen(): ReactNode {
  return (
    <EditableListTool kind="directions" minItemCount={1}>
      {(props) => <Directions {...props} />}
    </EditableListTool>
  );
}
