import { RECENT_ENTRY_COUNT } from '@/constants/limits';
import { applyOperation } from '@/domain/applyOperation';
import { isOwner } from '@/domain/membership';
import type { Classroom, Operation, OperationResult, SyncResponse, Teacher, TeacherData } from '@/domain/types';

import { judgeOperation } from './judgeOperation';

function toSnapshot(classroom: Classroom): Classroom {
  return {
    ...classroom,
    recentBatches: classroom.recentBatches.slice(0, RECENT_ENTRY_COUNT),
    recentRedemptions: classroom.recentRedemptions.slice(0, RECENT_ENTRY_COUNT),
  };
}

function getRecord<Value>(records: Map<string, Value>, id: string): Value {
  const record = records.get(id);
  if (!record) {
    throw new Error(`The in-memory database has no record with id ${id}`);
  }
  return record;
}

/** The in-memory server's records. A class's `recentBatches` here holds its whole history. */
export class Database {
  readonly teachers = new Map<string, Teacher>();
  readonly classrooms = new Map<string, Classroom>();
  /** Every result so far, by `clientId`. */
  readonly results = new Map<string, OperationResult>();
  private readonly deletionTimes = new Map<string, string>();

  getTeacher(teacherId: string): Teacher {
    return getRecord(this.teachers, teacherId);
  }

  getClassroom(classId: string): Classroom {
    return getRecord(this.classrooms, classId);
  }

  /** Stores `classroom` with the next version. */
  saveClassroom(classroom: Classroom): void {
    this.classrooms.set(classroom.id, {
      ...classroom,
      version: (this.classrooms.get(classroom.id)?.version ?? 0) + 1,
      displayToken: classroom.displayToken || classroom.id.replaceAll('-', ''),
    });
  }

  getTeacherData(teacherId: string): TeacherData {
    const classrooms = [...this.classrooms.values()].filter(({ members }) =>
      members.some((member) => member.teacherId === teacherId),
    );
    const restorableClassrooms = classrooms.filter(
      (classroom) => this.deletionTimes.has(classroom.id) && isOwner(classroom, teacherId),
    );
    return {
      teacher: this.getTeacher(teacherId),
      classrooms: classrooms.filter(({ id }) => !this.deletionTimes.has(id)),
      deletedClassrooms: restorableClassrooms.map(({ id, name }) => ({
        id,
        name,
        deletedAt: getRecord(this.deletionTimes, id),
      })),
      restorableClassrooms,
    };
  }

  /** `knownVersions` holds `<classId>:<version>` entries. */
  getChanges(teacherId: string, knownVersions: string[]): SyncResponse {
    const { teacher, classrooms, deletedClassrooms } = this.getTeacherData(teacherId);
    return {
      teacher,
      classIds: classrooms.map(({ id }) => id),
      classrooms: classrooms.filter(({ id, version }) => !knownVersions.includes(`${id}:${version}`)).map(toSnapshot),
      deletedClassrooms,
    };
  }

  /** A repeated `clientId` changes nothing and returns the recorded result. */
  executeOperation(teacherId: string, operation: Operation): OperationResult {
    const { clientId } = operation;
    const recordedResult = this.results.get(clientId);
    if (recordedResult) {
      return recordedResult;
    }
    const data = this.getTeacherData(teacherId);
    const refusal = judgeOperation(data, operation);
    if (!refusal) {
      this.saveTeacherData(applyOperation(data, operation, new Date().toISOString()));
    }
    const result: OperationResult = {
      clientId,
      status: refusal ? 'rejected' : 'applied',
      ...refusal,
    };
    this.results.set(clientId, result);
    return result;
  }

  private saveTeacherData({ teacher, classrooms, deletedClassrooms }: TeacherData): void {
    this.teachers.set(teacher.id, teacher);
    for (const classroom of classrooms) {
      const wasRestored = this.deletionTimes.delete(classroom.id);
      if (wasRestored || classroom !== this.classrooms.get(classroom.id)) {
        this.saveClassroom(classroom);
      }
    }
    for (const { id, deletedAt } of deletedClassrooms) {
      this.deletionTimes.set(id, deletedAt);
    }
  }
}
