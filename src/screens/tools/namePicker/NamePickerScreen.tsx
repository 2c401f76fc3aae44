import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { ButtonRow } from '@/components/common/ButtonRow';
import { useDesignTokens } from '@/context/AppearanceContext';

import { StudentsGate, type StudentToolProps } from '../common/StudentsGate';
import { ToolLayout } from '../common/ToolLayout';
import { useToolAward } from '../common/useToolAward';
import { useToolRoute } from '../common/useToolRoute';
import { PickerScene } from './PickerScene';
import { RoundProgress } from './RoundProgress';
import { useNamePicker } from './useNamePicker';

function NamePicker({ classroom, presentStudents }: StudentToolProps): ReactNode {
  const { isPicking, winner, pickedStudents, pickName, startNewRound } = useNamePicker(classroom.id, presentStudents);
  const { openAwardSheet, awardOverlay } = useToolAward(classroom);
  const { isFullScreen } = useToolRoute();
  const { textScale } = useDesignTokens();
  // The button is never disabled, which would drop the keyboard's focus.
  const pickLabel = winner ? 'Pick again' : 'Pick a name';
  const hasIcons = !isFullScreen && textScale <= 1;

  return (
    <ToolLayout
      subtitle={classroom.name}
      renderStage={(size) => (
        <PickerScene size={size} students={presentStudents} isPicking={isPicking} winner={winner} />
      )}
      overlay={awardOverlay}
      settings={
        <RoundProgress pickedStudents={pickedStudents} presentCount={presentStudents.length} onReset={startNewRound} />
      }
      actions={
        <ButtonRow>
          <Button
            grow
            variant={winner ? 'tonal' : 'primary'}
            icon={hasIcons ? 'shuffle' : undefined}
            label={isPicking ? 'Picking…' : pickLabel}
            onPress={pickName}
          />
          {winner && (
            <Button
              grow
              icon={hasIcons ? 'star-outline' : undefined}
              label="Award points"
              onPress={() => openAwardSheet({ students: [winner], scope: 'student' })}
            />
          )}
        </ButtonRow>
      }
    />
  );
}

export function NamePickerScreen(): ReactNode {
  return <StudentsGate>{(props) => <NamePicker {...props} />}</StudentsGate>;
}
