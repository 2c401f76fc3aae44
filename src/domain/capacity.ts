import {
  MAX_BEHAVIOURS_PER_CLASSROOM,
  MAX_CLASSROOMS_PER_TEACHER,
  MAX_GROUPS_PER_CLASSROOM,
  MAX_REWARDS_PER_CLASSROOM,
  MAX_STUDENTS_PER_CLASSROOM,
} from '@/constants/limits';

import type { Classroom } from './types';

type EntityKind = 'students' | 'groups' | 'behaviours' | 'rewards';

const LIMITS = {
  students: { maxCount: MAX_STUDENTS_PER_CLASSROOM, countsArchived: false },
  groups: { maxCount: MAX_GROUPS_PER_CLASSROOM, countsArchived: false },
  behaviours: { maxCount: MAX_BEHAVIOURS_PER_CLASSROOM, countsArchived: true },
  rewards: { maxCount: MAX_REWARDS_PER_CLASSROOM, countsArchived: true },
};

/** Returns a message that names the limit when `addedCount` more entities do not fit in `classroom`. */
export function getCapacityError(classroom: Classroom, kind: EntityKind, addedCount = 1): string | undefined {
  const { maxCount, countsArchived } = LIMITS[kind];
  const entities: { id: string; archived?: boolean }[] = classroom[kind];
  const remainingCount = maxCount - entities.filter((entity) => countsArchived || !entity.archived).length;
  if (addedCount === 0 || addedCount <= remainingCount) return undefined;

  const limit = `A class can have up to ${maxCount} ${kind}${countsArchived ? ', including archived ones' : ''}.`;
  if (remainingCount <= 0) return `${limit} This class is full.`;
  return `${limit} There’s room for ${remainingCount}, so leave out ${addedCount - remainingCount}.`;
}

/** Returns a message that names the limit when a teacher with `classrooms` cannot have another. */
export function getClassroomCapacityError(classrooms: readonly Classroom[]): string | undefined {
  if (classrooms.length < MAX_CLASSROOMS_PER_TEACHER) return undefined;
  return `You can have up to ${MAX_CLASSROOMS_PER_TEACHER} classes, including shared ones. Delete or leave one to make room.`;
}
