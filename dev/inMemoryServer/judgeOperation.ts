import { millisecondsInDay } from 'date-fns/constants';

import {
  MAX_BEHAVIOURS_PER_CLASSROOM,
  MAX_CLASSROOMS_PER_TEACHER,
  MAX_GROUPS_PER_CLASSROOM,
  MAX_REWARDS_PER_CLASSROOM,
  MAX_STUDENTS_PER_CLASSROOM,
  MAX_TOOL_LIST_ITEMS,
} from '@/constants/limits';
import { hasAccess } from '@/domain/access';
import { isOwner } from '@/domain/membership';
import { getBalance } from '@/domain/points';
import { getActiveStudents } from '@/domain/students';
import type { Classroom, LimitName, OperationInput, RejectionCode, Teacher, TeacherData } from '@/domain/types';

export interface Refusal {
  code: RejectionCode;
  limitName?: LimitName;
}

function checkLimit(limitName: LimitName, newCount: number, maxCount: number): Refusal | null {
  return newCount > maxCount ? { code: 'limit_exceeded', limitName } : null;
}

function checkIds(entities: { id: string }[], ids: string[]): Refusal | null {
  const areAllKnown = ids.every((id) => entities.some((entity) => entity.id === id));
  return areAllKnown ? null : { code: 'entity_not_found' };
}

/** Accepts awards made until a day after access ended. */
function checkAccess(teacher: Teacher, awardedAt: string): Refusal | null {
  const dayBefore = Date.parse(awardedAt) - millisecondsInDay;
  const hadAccess = teacher.accessEndedAt
    ? dayBefore <= Date.parse(teacher.accessEndedAt)
    : hasAccess(teacher, dayBefore);
  return hadAccess ? null : { code: 'subscription_required' };
}

function judgeInClassroom(classroom: Classroom, teacher: Teacher, operation: OperationInput): Refusal | null {
  switch (operation.type) {
    case 'delete_classroom':
    case 'restore_classroom':
      return isOwner(classroom, teacher.id) ? null : { code: 'forbidden' };
    case 'create_student':
      return checkLimit('students', getActiveStudents(classroom).length + 1, MAX_STUDENTS_PER_CLASSROOM);
    case 'create_group':
      return checkLimit('groups', classroom.groups.length + 1, MAX_GROUPS_PER_CLASSROOM);
    case 'create_behaviour':
      return checkLimit('behaviours', classroom.behaviours.length + 1, MAX_BEHAVIOURS_PER_CLASSROOM);
    case 'create_reward':
      return checkLimit('rewards', classroom.rewards.length + 1, MAX_REWARDS_PER_CLASSROOM);
    case 'set_tool_list':
      return checkLimit('tool_list_items', operation.items.length, MAX_TOOL_LIST_ITEMS);
    case 'update_student':
    case 'set_attendance':
      return checkIds(classroom.students, [operation.studentId]);
    case 'award_points':
      return (
        checkAccess(teacher, operation.awardedAt) ??
        checkIds(classroom.behaviours, [operation.behaviourId]) ??
        checkIds(classroom.students, operation.studentIds)
      );
    case 'revoke_awards':
    case 'reassign_award':
      return checkIds(classroom.recentBatches, [operation.batchId]);
    case 'revoke_redemption':
      return checkIds(classroom.recentRedemptions, [operation.redemptionId]);
    case 'redeem_reward': {
      const student = classroom.students.find(({ id }) => id === operation.studentId);
      if (!student) {
        return { code: 'entity_not_found' };
      }
      return getBalance(student) < operation.cost ? { code: 'insufficient_balance' } : null;
    }
    default:
      return null;
  }
}

/** Returns why the server would reject `operation`, or null. It does not validate field values. */
export function judgeOperation(data: TeacherData, operation: OperationInput): Refusal | null {
  if (operation.type === 'update_teacher') {
    return null;
  }
  if (operation.type === 'create_classroom') {
    return checkLimit('classrooms', data.classrooms.length + 1, MAX_CLASSROOMS_PER_TEACHER);
  }
  const reachableClassrooms =
    operation.type === 'restore_classroom' ? [...data.classrooms, ...data.restorableClassrooms] : data.classrooms;
  const classroom = reachableClassrooms.find(({ id }) => id === operation.classId);
  return classroom ? judgeInClassroom(classroom, data.teacher, operation) : { code: 'class_not_found' };
}
