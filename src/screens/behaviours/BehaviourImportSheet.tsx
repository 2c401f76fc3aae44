import { useState, type ReactNode } from 'react';

import { BehaviourPresetList } from '@/components/behaviours/BehaviourPresetList';
import { Button } from '@/components/common/Button';
import { FieldError } from '@/components/common/FieldError';
import { Sheet } from '@/components/common/Sheet';
import type { BehaviourPreset } from '@/constants/behaviourPresets';
import { useShowToast } from '@/context/ToastContext';
import { getAwardableBehaviours } from '@/domain/awards';
import { planBehaviourImport } from '@/domain/behaviourSets';
import { getCapacityError } from '@/domain/capacity';
import { formatCount } from '@/domain/formatCount';
import { includesName } from '@/domain/names';
import type { Classroom } from '@/domain/types';
import { useImportBehaviours } from '@/hooks/useImportBehaviours';

interface BehaviourImportSheetProps {
  classroom: Classroom;
  title: string;
  presets: BehaviourPreset[];
  onClose: () => void;
}

/** Adds the behaviours of one of `presets` that the class lacks. */
export function BehaviourImportSheet({ classroom, title, presets, onClose }: BehaviourImportSheetProps): ReactNode {
  const importBehaviours = useImportBehaviours();
  const showToast = useShowToast();
  const existingNames = getAwardableBehaviours(classroom).map(({ name }) => name);
  const [preset, setPreset] = useState(
    presets.find(({ behaviours }) => behaviours.some(({ name }) => !includesName(existingNames, name))) ?? presets[0],
  );
  const plan = planBehaviourImport(classroom.behaviours, preset?.behaviours ?? []);
  const addedCount = plan.newBehaviours.length + plan.archivedBehaviours.length;
  const capacityError = getCapacityError(classroom, 'behaviours', plan.newBehaviours.length);

  const addBehaviours = (): void => {
    importBehaviours(classroom.id, plan);
    showToast(`${formatCount(addedCount, 'behaviour')} added`);
    onClose();
  };

  return (
    <Sheet
      title={title}
      subtitle="Behaviours that this class already has are skipped."
      onClose={onClose}
      footer={
        <>
          {capacityError && <FieldError message={capacityError} />}
          <Button
            label={addedCount === 0 ? 'All already in use' : `Add ${formatCount(addedCount, 'behaviour')}`}
            disabled={addedCount === 0 || Boolean(capacityError)}
            onPress={addBehaviours}
          />
        </>
      }
    >
      <BehaviourPresetList
        presets={presets}
        selectedId={preset?.id}
        existingNames={existingNames}
        onSelect={setPreset}
      />
    </Sheet>
  );
}
