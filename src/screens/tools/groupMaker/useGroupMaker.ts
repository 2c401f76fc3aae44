import { clamp } from 'es-toolkit';

import { makeGroups, MIN_GROUPING_VALUE, type Grouping } from '@/domain/tools/groupMaker';
import { selectStudents } from '@/domain/tools/selectStudents';
import type { Student } from '@/domain/types';
import { usePlaySound } from '@/hooks/usePlaySound';
import { useStoredValue } from '@/hooks/useStoredValue';
import { useToday } from '@/hooks/useToday';

interface StoredGroups {
  grouping: Grouping;
  memberIdLists: string[][];
  /** The day on which the groups were made. They are shown on that day only. */
  localDate: string;
}

const INITIAL_GROUPS: StoredGroups = { grouping: { mode: 'count', value: 5 }, memberIdLists: [], localDate: '' };

interface GroupMaker {
  grouping: Grouping;
  maxValue: number;
  /** Today's groups, without the students who have left since. Empty before the first shuffle. */
  groups: Student[][];
  /** Present students who arrived after the shuffle. */
  ungroupedCount: number;
  changeGrouping: (grouping: Grouping) => void;
  shuffleGroups: () => void;
}

export function useGroupMaker(classId: string, presentStudents: Student[]): GroupMaker {
  const { localDate } = useToday();
  const playSound = usePlaySound();
  const [stored, setStored] = useStoredValue(`tools.groupMaker.v1.${classId}`, INITIAL_GROUPS);

  const maxValue = Math.max(presentStudents.length, MIN_GROUPING_VALUE);
  const grouping = { ...stored.grouping, value: clamp(stored.grouping.value, MIN_GROUPING_VALUE, maxValue) };
  const groups = (stored.localDate === localDate ? stored.memberIdLists : [])
    .map((memberIds) => selectStudents(presentStudents, memberIds))
    .filter((members) => members.length > 0);

  function storeNewGroups(nextGrouping: Grouping): void {
    const presentIds = presentStudents.map((student) => student.id);
    setStored({ grouping: nextGrouping, memberIdLists: makeGroups(presentIds, nextGrouping, Math.random), localDate });
  }

  return {
    grouping,
    maxValue,
    groups,
    ungroupedCount: groups.length > 0 ? presentStudents.length - groups.flat().length : 0,
    changeGrouping(nextGrouping) {
      if (nextGrouping.mode === grouping.mode && nextGrouping.value === grouping.value) return;
      if (groups.length > 0) storeNewGroups(nextGrouping);
      else setStored({ ...INITIAL_GROUPS, grouping: nextGrouping });
    },
    shuffleGroups() {
      storeNewGroups(grouping);
      playSound('pickerWinner');
    },
  };
}
