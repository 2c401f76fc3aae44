import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { buildCelebration, findFreshBatchIds, type Celebration } from '@/domain/present/celebrations';
import type { Classroom } from '@/domain/types';
import { usePlaySound } from '@/hooks/usePlaySound';

const DURATION_MS = 3500;
/** The duration while other awards are waiting. */
const SHORT_DURATION_MS = 900;

/** Celebrates each new award in turn, with the teacher's sound, and returns the current one. */
export function useCelebration(classroom: Classroom): Celebration | null {
  const playSound = usePlaySound();
  const [queuedBatchIds, setQueuedBatchIds] = useState<string[]>([]);
  const previousBatchesRef = useRef(classroom.recentBatches);
  const celebrations = queuedBatchIds.flatMap((batchId) => buildCelebration(classroom, batchId) ?? []);
  const celebration = celebrations[0] ?? null;
  const currentBatchId = celebration?.batchId;
  const durationMs = celebrations.length > 1 ? SHORT_DURATION_MS : DURATION_MS;

  useEffect(() => {
    const freshBatchIds = findFreshBatchIds(previousBatchesRef.current, classroom.recentBatches, Date.now());
    previousBatchesRef.current = classroom.recentBatches;
    if (freshBatchIds.length > 0) setQueuedBatchIds((batchIds) => [...batchIds, ...freshBatchIds]);
  }, [classroom.recentBatches]);

  const playAwardSound = useEffectEvent(() => playSound('pointsGiven'));
  useEffect(() => {
    if (currentBatchId) playAwardSound();
  }, [currentBatchId]);

  useEffect(() => {
    if (!currentBatchId) return;
    const timeoutId = setTimeout(
      () => setQueuedBatchIds((batchIds) => batchIds.slice(batchIds.indexOf(currentBatchId) + 1)),
      durationMs,
    );
    return () => clearTimeout(timeoutId);
  }, [currentBatchId, durationMs]);

  return celebration;
}
