import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { ButtonRow } from '@/components/common/ButtonRow';
import { MIN_WHEEL_ITEM_COUNT } from '@/domain/tools/wheel';

import { EditableListTool, type ListToolProps } from '../lists/EditableListTool';
import { ToolLayout } from '../common/ToolLayout';
import { useToolRoute } from '../common/useToolRoute';
import { useWheelSpin } from './useWheelSpin';
import { WheelScene, type WheelWording } from './WheelScene';

function WheelTool({ classroom, items, onEdit, ...wording }: ListToolProps & WheelWording): ReactNode {
  const { isFullScreen } = useToolRoute();
  const spin = useWheelSpin(items, wording.resultCaption);
  // The button is never disabled, which would drop the keyboard's focus.
  const spinLabel = spin.winnerIndex === undefined ? 'Spin' : 'Spin again';

  return (
    <ToolLayout
      subtitle={classroom.name}
      renderStage={(size) => <WheelScene size={size} items={items} spin={spin} {...wording} />}
      actions={
        <ButtonRow>
          {!isFullScreen && <Button variant="tonal" label="Edit list" onPress={onEdit} />}
          <Button grow icon="refresh" label={spin.isSpinning ? 'Spinning…' : spinLabel} onPress={spin.startSpin} />
        </ButtonRow>
      }
    />
  );
}

export function WheelPicker({ kind, ...wording }: WheelWording & { kind: 'reward' | 'game' }): ReactNode {
  return (
    <EditableListTool kind={kind} minItemCount={MIN_WHEEL_ITEM_COUNT}>
      {/* The key discards a spin when the list changes, since its angle would point at another item. */}
      {(props) => <WheelTool key={props.items.join('\n')} {...props} {...wording} />}
    </EditableListTool>
  );
}
