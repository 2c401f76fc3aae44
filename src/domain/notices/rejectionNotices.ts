import { groupBy, upperFirst } from 'es-toolkit';

import {
  MAX_BEHAVIOURS_PER_CLASSROOM,
  MAX_CLASSROOMS_PER_TEACHER,
  MAX_COTEACHERS_PER_CLASSROOM,
  MAX_GROUPS_PER_CLASSROOM,
  MAX_REWARDS_PER_CLASSROOM,
  MAX_STUDENTS_PER_CLASSROOM,
  MAX_TOOL_LIST_ITEMS,
} from '@/constants/limits';

import type { LimitName, RejectionCode } from '../types';
import type { OperationDescription } from './describeOperation';

/** An operation that the server rejected. It is kept until its notice is dismissed. */
export interface Rejection {
  clientId: string;
  sequenceNumber: number;
  classId: string | null;
  description: OperationDescription;
  code: RejectionCode;
  limitName: LimitName | null;
}

export interface Notice {
  id: string;
  message: string;
}

const LIMIT_REASONS: Record<LimitName, string> = {
  classrooms: `you can have up to ${MAX_CLASSROOMS_PER_TEACHER} classes`,
  students: `a class can have up to ${MAX_STUDENTS_PER_CLASSROOM} students`,
  groups: `a class can have up to ${MAX_GROUPS_PER_CLASSROOM} groups`,
  behaviours: `a class can have up to ${MAX_BEHAVIOURS_PER_CLASSROOM} behaviours`,
  rewards: `a class can have up to ${MAX_REWARDS_PER_CLASSROOM} rewards`,
  tool_list_items: `a list can have up to ${MAX_TOOL_LIST_ITEMS} items`,
  coteachers: `a class can have up to ${MAX_COTEACHERS_PER_CLASSROOM} co-teachers`,
};

const REJECTION_REASONS: Record<RejectionCode, string> = {
  invalid_operation: "it had a value that Tallywood can't store",
  class_not_found: 'the class is no longer available',
  entity_not_found: 'something it needed is no longer in the class',
  forbidden: "only the class's owner can do that",
  limit_exceeded: 'a limit was reached',
  insufficient_balance: 'not enough points',
  subscription_required: 'your trial or subscription had ended',
};

function formatMessage({ description, code, limitName }: Rejection, changeCount: number): string {
  const reason = limitName ? LIMIT_REASONS[limitName] : REJECTION_REASONS[code];
  return changeCount === 1
    ? `${upperFirst(description.subject)} wasn't saved: ${reason}`
    : `${changeCount} changes to ${description.className} weren't saved: ${reason}`;
}

/** Returns the id of the notice that reports `rejection`. An unavailable class has one notice. */
export function getNoticeId({ code, classId, clientId }: Rejection): string {
  return code === 'class_not_found' ? `class:${classId}` : `operation:${clientId}`;
}

export function buildRejectionNotices(rejections: Rejection[]): Notice[] {
  return Object.entries(groupBy(rejections, getNoticeId)).flatMap(([id, group]) => {
    const latestRejection = group.at(-1);
    return latestRejection ? [{ id, message: formatMessage(latestRejection, group.length) }] : [];
  });
}
