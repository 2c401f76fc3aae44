import type { AwardRecipients } from '@/domain/awards';
import type { Student } from '@/domain/types';

/** What a tap on a tile does. */
export type BoardMode =
  | { type: 'default' }
  | { type: 'select'; selectedStudentIds: string[] }
  | { type: 'attendance' }
  | { type: 'quickAward'; pinnedBehaviourId: string; batchIds: string[] };

/** The sheet or dialog that is open over the board. */
export type BoardModal =
  | { type: 'award'; recipients: AwardRecipients; absentCount?: number }
  | { type: 'absentStudent'; student: Student }
  | { type: 'pinBehaviour' | 'history' | 'menu' | 'goal' | 'shortcuts' };
