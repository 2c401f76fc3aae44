export interface Absence {
  studentId: string;
  localDate: string;
}
export type AwardScope = 'student' | 'group' | 'class';
export interface AwardBatch {
  id: string;
  behaviourId: string;
  points: number;
  scope: AwardScope;
  awardedBy: string | null;
  awardedAt: string;
  studentIds: string[];
  revokedStudentIds: string[];
}
export interface Behaviour {
  id: string;
  name: string;
  points: number;
  icon: string;
  archived: boolean;
  sortOrder: number;
}
export interface Checkout {
  url: string;
  monthlyPrice: string;
  yearlyPrice: string;
}
export interface Classroom {
  id: string;
  version: number;
  name: string;
  displayToken: string;
  displayOpacity: number;
  groups: Group[];
  behaviours: Behaviour[];
  rewards: Reward[];
  toolLists: ToolList[];
  goal: Goal | null;
  members: Member[];
  students: Student[];
  absences: Absence[];
  recentBatches: AwardBatch[];
  recentRedemptions: Redemption[];
}
export interface DeletedClassroom {
  id: string;
  name: string;
  deletedAt: string;
}
export interface DisplayState {
  opacity: number;
  students: { nickname: string; avatarId: string; earnedPoints: number }[];
}
export type Entitlement = 'none' | 'trial' | 'monthly' | 'yearly';
export type RejectionCode =
  | 'invalid_operation'
  | 'class_not_found'
  | 'entity_not_found'
  | 'forbidden'
  | 'limit_exceeded'
  | 'insufficient_balance'
  | 'subscription_required';
export type ErrorCode =
  | RejectionCode
  | 'invalid_request'
  | 'invalid_credentials'
  | 'unauthorized'
  | 'wrong_password'
  | 'email_taken'
  | 'invalid_reset_code'
  | 'too_many_attempts'
  | 'invitation_not_found'
  | 'invitation_used'
  | 'invitation_revoked'
  | 'invitation_expired'
  | 'already_member'
  | 'already_invited'
  | 'display_not_found'
  | 'payload_too_large'
  | 'not_found'
  | 'method_not_allowed'
  | 'service_unavailable'
  | 'internal_error';
export interface ErrorResponse {
  code: ErrorCode;
  message: string;
  limitName?: LimitName | null;
}
export interface Goal {
  name: string;
  targetPoints: number;
  startedAt: string;
  progressPoints: number;
}
export type GroupColour = 'orange' | 'blue' | 'green' | 'pink' | 'teal' | 'purple';
export interface Group {
  id: string;
  name: string;
  colour: GroupColour;
}
export type HistoryEntry = { type: 'batch'; batch: AwardBatch } | { type: 'redemption'; redemption: Redemption };
export interface HistoryPage {
  entries: HistoryEntry[];
  nextCursor: string | null;
}
export interface Invitation {
  id: string;
  email: string;
  code: string;
  status: 'pending' | 'accepted' | 'revoked' | 'expired';
  expiresAt: string;
}
export type LimitName =
  'classrooms' | 'students' | 'groups' | 'behaviours' | 'rewards' | 'tool_list_items' | 'coteachers';
export type Role = 'owner' | 'coteacher';
export interface Member {
  teacherId: string;
  displayName: string;
  role: Role;
}
export interface OperationResult {
  clientId: string;
  status: 'applied' | 'rejected';
  code?: RejectionCode | null;
  limitName?: LimitName | null;
}
export interface Redemption {
  id: string;
  studentId: string;
  rewardId: string;
  cost: number;
  redeemedBy: string | null;
  createdAt: string;
  revoked: boolean;
}
export interface Reward {
  id: string;
  name: string;
  cost: number;
  icon: string;
  archived: boolean;
}
export type ServerEvent = { type: 'sync_required' } | { type: 'invitation_received' };
export interface SoundPrefs {
  pointsGiven?: string;
  pointsTakenBack?: string;
  timeUp?: string;
  tooLoud?: string;
  pickerWinner?: string;
}
export interface Stats {
  byDay: { date: string; points: number }[];
  byBehaviour: { behaviourId: string; points: number }[];
  byStudent: { studentId: string; points: number }[];
}
export interface Student {
  id: string;
  nickname: string;
  avatarId: string;
  groupId: string | null;
  sortOrder: number;
  archived: boolean;
  earnedPoints: number;
  spentPoints: number;
  lastIndividualAwardAt: string | null;
}
export interface StudentReport {
  studentId: string;
  byDay: Stats['byDay'];
  byBehaviour: Stats['byBehaviour'];
  latestAwards: { behaviourId: string; points: number; awardedAt: string }[];
  latestRedemptions: { rewardId: string; cost: number; createdAt: string }[];
}
export interface SyncResponse {
  teacher: Teacher;
  classIds: string[];
  classrooms: Classroom[];
  deletedClassrooms: DeletedClassroom[];
}
export interface Teacher {
  id: string;
  email: string;
  displayName: string;
  timeZone: string;
  entitlement: Entitlement;
  trialEndsAt: string;
  accessEndedAt: string | null;
  soundPrefs: SoundPrefs;
  checkout: Checkout | null;
}
export type ToolListKind = 'reward' | 'game' | 'directions';
export interface ToolList {
  kind: ToolListKind;
  items: string[];
}

export type Operation = { clientId: string } & (
  | { type: 'update_teacher'; displayName?: string; timeZone?: string; soundPrefs?: SoundPrefs }
  | ({ classId: string } & (
      | { type: 'create_classroom'; name: string }
      | { type: 'update_classroom'; name?: string; displayOpacity?: number }
      | { type: 'delete_classroom' }
      | { type: 'restore_classroom' }
      | { type: 'create_student'; studentId: string; nickname: string; avatarId: string }
      | {
          type: 'update_student';
          studentId: string;
          nickname?: string;
          avatarId?: string;
          groupId?: string | null;
          archived?: boolean;
        }
      | { type: 'set_attendance'; studentId: string; localDate: string; absent: boolean }
      | { type: 'create_group'; groupId: string; name: string; colour: GroupColour }
      | { type: 'update_group'; groupId: string; name?: string; colour?: GroupColour }
      | { type: 'delete_group'; groupId: string }
      | { type: 'create_behaviour'; behaviourId: string; name: string; points: number; icon: string }
      | {
          type: 'update_behaviour';
          behaviourId: string;
          name?: string;
          points?: number;
          icon?: string;
          archived?: boolean;
        }
      | { type: 'reorder_behaviours'; behaviourIds: string[] }
      | { type: 'create_reward'; rewardId: string; name: string; cost: number; icon: string }
      | { type: 'update_reward'; rewardId: string; name?: string; cost?: number; icon?: string; archived?: boolean }
      | {
          type: 'award_points';
          batchId: string;
          behaviourId: string;
          points: number;
          studentIds: string[];
          scope: AwardScope;
          awardedAt: string;
        }
      | { type: 'revoke_awards'; batchId: string; studentIds: string[]; points: number }
      | {
          type: 'reassign_award';
          batchId: string;
          studentId: string;
          points: number;
          newBatchId: string;
          newStudentId: string;
        }
      | {
          type: 'redeem_reward';
          redemptionId: string;
          studentId: string;
          rewardId: string;
          cost: number;
          createdAt: string;
        }
      | { type: 'revoke_redemption'; redemptionId: string; studentId: string; cost: number }
      | { type: 'set_goal'; goal: { name: string; targetPoints: number; startedAt: string } | null }
      | { type: 'set_tool_list'; kind: ToolListKind; items: string[] }
    ))
);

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
