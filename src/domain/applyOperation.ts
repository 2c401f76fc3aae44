import { awardPoints, reassignAward, revokeAwards } from './operations/awards';
import { createBehaviour, reorderBehaviours, updateBehaviour } from './operations/behaviours';
import { createClassroom, deleteClassroom, restoreClassroom, updateClassroom } from './operations/classrooms';
import { updateEntity } from './operations/entityList';
import { setGoal } from './operations/goal';
import { createGroup, deleteGroup, updateGroup } from './operations/groups';
import { redeemReward, revokeRedemption } from './operations/redemptions';
import { createReward, updateReward } from './operations/rewards';
import { createStudent, setAttendance, updateStudent } from './operations/students';
import { updateTeacher } from './operations/teacher';
import { setToolList } from './operations/toolLists';
import type { Classroom, OperationInput, TeacherData } from './types';

type ClassroomContentOperation = Exclude<
  OperationInput,
  { type: 'update_teacher' | 'create_classroom' | 'delete_classroom' | 'restore_classroom' }
>;

function applyToClassroom(classroom: Classroom, operation: ClassroomContentOperation, teacherId: string): Classroom {
  switch (operation.type) {
    case 'update_classroom':
      return updateClassroom(classroom, operation);
    case 'create_student':
      return createStudent(classroom, operation);
    case 'update_student':
      return updateStudent(classroom, operation);
    case 'set_attendance':
      return setAttendance(classroom, operation);
    case 'create_group':
      return createGroup(classroom, operation);
    case 'update_group':
      return updateGroup(classroom, operation);
    case 'delete_group':
      return deleteGroup(classroom, operation);
    case 'create_behaviour':
      return createBehaviour(classroom, operation);
    case 'update_behaviour':
      return updateBehaviour(classroom, operation);
    case 'reorder_behaviours':
      return reorderBehaviours(classroom, operation);
    case 'create_reward':
      return createReward(classroom, operation);
    case 'update_reward':
      return updateReward(classroom, operation);
    case 'award_points':
      return awardPoints(classroom, operation, teacherId);
    case 'revoke_awards':
      return revokeAwards(classroom, operation);
    case 'reassign_award':
      return reassignAward(classroom, operation, teacherId);
    case 'redeem_reward':
      return redeemReward(classroom, operation, teacherId);
    case 'revoke_redemption':
      return revokeRedemption(classroom, operation);
    case 'set_goal':
      return setGoal(classroom, operation);
    case 'set_tool_list':
      return setToolList(classroom, operation);
  }
}

/**
 * Returns `data` after `data.teacher` performs `operation` at the ISO 8601 time `performedAt`.
 *
 * It never rejects, ignores unknown ids, and keeps the identity of unchanged classes and students.
 * It does not truncate `recentBatches` or `recentRedemptions`, so every queued entry stays visible.
 */
export function applyOperation(data: TeacherData, operation: OperationInput, performedAt: string): TeacherData {
  switch (operation.type) {
    case 'update_teacher':
      return updateTeacher(data, operation);
    case 'create_classroom':
      return createClassroom(data, operation);
    case 'delete_classroom':
      return deleteClassroom(data, operation, performedAt);
    case 'restore_classroom':
      return restoreClassroom(data, operation);
    default: {
      const classrooms = updateEntity(data.classrooms, operation.classId, (classroom) =>
        applyToClassroom(classroom, operation, data.teacher.id),
      );
      return { ...data, classrooms };
    }
  }
}

/** Returns the id of the class that `operation` changes, or null if it changes the teacher. */
export function getOperationClassId(operation: OperationInput): string | null {
  return operation.type === 'update_teacher' ? null : operation.classId;
}
