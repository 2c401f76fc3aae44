import { range } from 'es-toolkit';

import { ACCENT_NAMES } from '@/theme/accents';

import { includesName } from '../names';
import type { Classroom, Group, GroupColour, OperationInput } from '../types';

export function getGroupColour(groupIndex: number): GroupColour {
  return ACCENT_NAMES[groupIndex % ACCENT_NAMES.length] ?? 'orange';
}

/** Returns "Group N" for the first N from `groupIndex + 1` that no group in `groups` uses. */
function findFreeName(groups: readonly Group[], groupIndex: number): string {
  const usedNames = groups.map((group) => group.name);
  const names = range(groupIndex + 1, groupIndex + 2 + groups.length).map((number) => `Group ${number}`);
  return names.find((name) => !includesName(usedNames, name)) ?? 'Group';
}

/**
 * Returns the operations that make `memberIdLists` the table groups. Existing groups are reused in order, with their
 * names and colours, and the surplus ones are deleted. A student in no list stays in any group that remains.
 */
export function buildTableGroupOperations(
  classroom: Classroom,
  memberIdLists: readonly string[][],
  createId: () => string,
): OperationInput[] {
  const classId = classroom.id;
  const groups = classroom.groups.slice(0, memberIdLists.length);
  const operations = classroom.groups
    .slice(memberIdLists.length)
    .map(({ id }): OperationInput => ({ type: 'delete_group', classId, groupId: id }));

  memberIdLists.forEach((memberIds, index) => {
    const groupId = groups[index]?.id ?? createId();
    if (index === groups.length) {
      const details = { name: findFreeName(groups, index), colour: getGroupColour(index) };
      groups.push({ id: groupId, ...details });
      operations.push({ type: 'create_group', classId, groupId, ...details });
    }
    for (const studentId of memberIds) operations.push({ type: 'update_student', classId, studentId, groupId });
  });
  return operations;
}
