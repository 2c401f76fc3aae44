import { minBy } from 'es-toolkit';

import { ACCENT_NAMES } from '@/theme/accents';

import { includesName } from './names';
import type { Group, GroupColour, Student } from './types';

const DEFAULT_GROUP_NAMES = ['Oak', 'Birch', 'Willow', 'Rowan', 'Alder', 'Hazel', 'Maple', 'Cedar', 'Holly', 'Pine'];

/** Returns a name and a colour for a new group, which differ from those of `groups` while any are left. */
export function getNewGroupDefaults(groups: readonly Group[]): Pick<Group, 'name' | 'colour'> {
  const names = groups.map((group) => group.name);
  const countUses = (colour: GroupColour): number => groups.filter((group) => group.colour === colour).length;
  return {
    name: DEFAULT_GROUP_NAMES.find((name) => !includesName(names, name)) ?? '',
    colour: minBy(ACCENT_NAMES, countUses),
  };
}

/** Returns the members of the group `groupId`, or with null the students who are in none. */
export function getGroupMembers(students: readonly Student[], groupId: string | null): Student[] {
  return students.filter((student) => student.groupId === groupId);
}
