import { randomUUID } from 'node:crypto';

import { AVATAR_COLOUR_NAMES, CREATURES } from '@/constants/avatars';
import { DEFAULT_BEHAVIOUR_PRESET } from '@/constants/behaviourPresets';
import { formatAvatarId } from '@/domain/avatars';
import type { Classroom, OperationInput } from '@/domain/types';
import { ACCENT_NAMES } from '@/theme/accents';

import type { TeacherAccount } from './teacherAccount';

export interface ClassroomPlan {
  name?: string;
  nicknames?: string[];
  /** The students are dealt to these groups in turn. */
  groupNames?: string[];
  rewards?: { name: string; cost: number; icon: string }[];
}

function getCyclicItem<Item>(items: readonly [Item, ...Item[]], index: number): Item {
  return items[index % items.length] ?? items[0];
}

/** Creates a class with the six everyday behaviours, and returns its snapshot. */
export async function createClassroom(teacher: TeacherAccount, plan: ClassroomPlan = {}): Promise<Classroom> {
  const { name = '4B', nicknames = ['Ana', 'Ben'], groupNames = [], rewards = [] } = plan;
  const classId = randomUUID();
  const operations: OperationInput[] = [{ type: 'create_classroom', classId, name }];

  for (const behaviour of DEFAULT_BEHAVIOUR_PRESET.behaviours) {
    operations.push({ type: 'create_behaviour', classId, behaviourId: randomUUID(), ...behaviour });
  }
  for (const reward of rewards) {
    operations.push({ type: 'create_reward', classId, rewardId: randomUUID(), ...reward });
  }
  const groupIds = groupNames.map((groupName, index) => {
    const groupId = randomUUID();
    const colour = getCyclicItem(ACCENT_NAMES, index);
    operations.push({ type: 'create_group', classId, groupId, name: groupName, colour });
    return groupId;
  });
  nicknames.forEach((nickname, index) => {
    const studentId = randomUUID();
    const creature = getCyclicItem(CREATURES, index);
    const avatarId = formatAvatarId({ creature, colourIndex: (index + 1) % AVATAR_COLOUR_NAMES.length });
    operations.push({ type: 'create_student', classId, studentId, nickname, avatarId });
    const groupId = groupIds[index % groupIds.length];
    if (groupId) operations.push({ type: 'update_student', classId, studentId, groupId });
  });

  await teacher.sendOperations(...operations);
  return teacher.fetchClassroom(classId);
}
