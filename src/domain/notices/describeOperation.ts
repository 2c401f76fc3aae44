import { getOperationClassId } from '../applyOperation';
import type { Classroom, OperationInput, TeacherData } from '../types';

/** What a notice says about an operation, recorded while the names that it refers to are known. */
export interface OperationDescription {
  /** The subject of "… wasn't saved", such as "Ana's Sticker". */
  subject: string;
  className: string;
}

function findName(entities: { id: string; name: string }[] | undefined, id: string | null): string | undefined {
  return entities?.find((entity) => entity.id === id)?.name;
}

function getSubject(operation: OperationInput, classroom: Classroom | undefined, className: string): string {
  const getNickname = (studentId: string): string =>
    classroom?.students.find((student) => student.id === studentId)?.nickname ?? 'a student';
  const getRecipients = ([studentId, ...otherStudentIds]: string[]): string =>
    studentId && otherStudentIds.length === 0 ? getNickname(studentId) : `${otherStudentIds.length + 1} students`;

  switch (operation.type) {
    case 'award_points': {
      const behaviourName = findName(classroom?.behaviours, operation.behaviourId) ?? 'An award';
      return `${behaviourName} for ${getRecipients(operation.studentIds)}`;
    }
    case 'revoke_awards':
      return `Taking back an award from ${getRecipients(operation.studentIds)}`;
    case 'reassign_award':
      return `Moving ${getNickname(operation.studentId)}'s award to ${getNickname(operation.newStudentId)}`;
    case 'redeem_reward':
      return `${getNickname(operation.studentId)}'s ${findName(classroom?.rewards, operation.rewardId) ?? 'reward'}`;
    case 'revoke_redemption':
      return `Undoing ${getNickname(operation.studentId)}'s reward`;
    case 'create_student':
      return `The new student ${operation.nickname}`;
    case 'update_student':
      return `Your change to ${getNickname(operation.studentId)}`;
    case 'set_attendance':
      return `Marking ${getNickname(operation.studentId)} ${operation.absent ? 'absent' : 'present'}`;
    case 'create_group':
      return `The new group ${operation.name}`;
    case 'update_group':
    case 'delete_group':
      return `Your change to ${findName(classroom?.groups, operation.groupId) ?? 'a group'}`;
    case 'create_behaviour':
      return `The new behaviour ${operation.name}`;
    case 'update_behaviour':
      return `Your change to ${findName(classroom?.behaviours, operation.behaviourId) ?? 'a behaviour'}`;
    case 'reorder_behaviours':
      return `The new order of behaviours in ${className}`;
    case 'create_reward':
      return `The new reward ${operation.name}`;
    case 'update_reward':
      return `Your change to ${findName(classroom?.rewards, operation.rewardId) ?? 'a reward'}`;
    case 'set_goal':
      return `The class goal for ${className}`;
    case 'set_tool_list':
      return `The ${operation.kind} list for ${className}`;
    case 'create_classroom':
      return `The new class ${operation.name}`;
    case 'update_classroom':
      return `Your change to ${className}`;
    case 'delete_classroom':
      return `Deleting ${className}`;
    case 'restore_classroom':
      return `Restoring ${className}`;
    case 'update_teacher':
      return 'Your change to Settings';
  }
}

/** Describes `operation` with the names in `data`, the state that it is about to change. */
export function describeOperation(data: TeacherData, operation: OperationInput): OperationDescription {
  const classId = getOperationClassId(operation);
  const classroom = data.classrooms.find(({ id }) => id === classId);
  const className = classroom?.name ?? findName(data.deletedClassrooms, classId) ?? 'a class';
  return { subject: getSubject(operation, classroom, className), className };
}
