import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

import type { Student } from '@/domain/types';

import type { BoardController } from '../useBoardController';

/**
 * Handles hardware keys, and returns the start of the nickname being typed. On a phone there is only Android's
 * Back, which leaves a mode before it leaves the board.
 */
export function useBoardKeys(board: BoardController, _visibleStudents: Student[]): string {
  const isInMode = board.mode.type !== 'default';
  const exitMode = useEffectEvent(board.exitMode);

  useEffect(() => {
    if (!isInMode) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      exitMode();
      return true;
    });
    return () => subscription.remove();
  }, [isInMode]);

  return '';
}
