import type { components } from '@/api/schema';

type Schemas = components['schemas'];

export type AwardBatch = Schemas['AwardBatch'];
export type AwardScope = Schemas['AwardScope'];
export type Behaviour = Schemas['Behaviour'];
export type Checkout = Schemas['Checkout'];
export type Classroom = Schemas['ClassroomSnapshot'];
export type DeletedClassroom = Schemas['DeletedClassroom'];
export type DisplayState = Schemas['DisplayState'];
export type Entitlement = Schemas['Entitlement'];
export type ErrorCode = Schemas['ErrorCode'];
export type ErrorResponse = Schemas['ErrorResponse'];
export type Goal = Schemas['Goal'];
export type Group = Schemas['Group'];
export type GroupColour = Schemas['GroupColour'];
export type HistoryEntry = Schemas['HistoryEntry'];
export type HistoryPage = Schemas['HistoryPage'];
export type Invitation = Schemas['Invitation'];
export type LimitName = Schemas['LimitName'];
export type Member = Schemas['Member'];
export type Operation = Schemas['Operation'];
export type OperationResult = Schemas['OperationResult'];
export type Redemption = Schemas['Redemption'];
export type RejectionCode = Schemas['RejectionCode'];
export type Reward = Schemas['Reward'];
export type ServerEvent = Schemas['ServerEvent'];
export type SoundPrefs = Schemas['SoundPrefs'];
export type Stats = Schemas['Stats'];
export type Student = Schemas['Student'];
export type StudentReport = Schemas['StudentReport'];
export type SyncResponse = Schemas['SyncResponse'];
export type Teacher = Schemas['Teacher'];
export type ToolListKind = Schemas['ToolListKind'];

type WithoutClientId<Variant> = Variant extends unknown ? Omit<Variant, 'clientId'> : never;

/** An operation as a screen builds it. The queue assigns its `clientId`. */
export type OperationInput = WithoutClientId<Operation>;

export type OperationOfType<Type extends Operation['type']> = Extract<OperationInput, { type: Type }>;

/** Everything that operations read and change, as one teacher sees it. */
export interface TeacherData {
  teacher: Teacher;
  classrooms: Classroom[];
  deletedClassrooms: DeletedClassroom[];
  /** Classes removed by an applied `delete_classroom`, kept so that a restore needs no server. */
  restorableClassrooms: Classroom[];
}
