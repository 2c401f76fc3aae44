import { formatTime } from '@/domain/dates';
import { getEntryTime } from '@/domain/history';
import type { Classroom, HistoryEntry } from '@/domain/types';
import { useTeacher } from '@/hooks/useTeacher';

/** Returns when an entry was made and by whom: "9:38 · You". */
export function useEntryCaption(classroom: Classroom, entry: HistoryEntry): string {
  const teacher = useTeacher();
  const authorId = entry.type === 'batch' ? entry.batch.awardedBy : entry.redemption.redeemedBy;
  const author = classroom.members.find(({ teacherId }) => teacherId === authorId);
  const authorName = authorId === teacher.id ? 'You' : (author?.displayName ?? 'A former teacher');
  return `${formatTime(getEntryTime(entry), teacher.timeZone)} · ${authorName}`;
}
