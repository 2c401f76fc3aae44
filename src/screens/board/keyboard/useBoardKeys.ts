import type { Student } from '@/domain/types';
import { useHardwareBack } from '@/hooks/useHardwareBack';

import type { BoardController } from '../useBoardController';

/**
 * Handles hardware keys, and returns the start of the nickname being typed. On a phone there is only Android's
 * Back, which leaves a mode before it leaves the board.
 */
export function useBoardKeys(board: BoardController, _visibleStudents: Student[]): string {
  useHardwareBack(board.mode.type !== 'default', board.exitMode);

  return '';
}
