import { debounce } from 'es-toolkit';
import { useEffect, useState } from 'react';

import type { Classroom } from '@/domain/types';
import { useEnqueueOperations } from '@/hooks/useEnqueueOperations';

const SAVE_DELAY_MS = 200;

/** The value follows the slider at once. It is saved when the slider rests, so that a drag is one operation. */
export function useDisplayOpacity(classroom: Classroom): [number, (opacity: number) => void] {
  const enqueueOperations = useEnqueueOperations();
  const [draftOpacity, setDraftOpacity] = useState<number | null>(null);
  const [saveOpacity] = useState(() =>
    debounce((displayOpacity: number) => {
      enqueueOperations({ type: 'update_classroom', classId: classroom.id, displayOpacity });
      setDraftOpacity(null);
    }, SAVE_DELAY_MS),
  );

  useEffect(() => () => saveOpacity.flush(), [saveOpacity]);

  const setOpacity = (opacity: number): void => {
    setDraftOpacity(opacity);
    saveOpacity(opacity);
  };
  return [draftOpacity ?? classroom.displayOpacity, setOpacity];
}
