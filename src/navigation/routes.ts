import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Classroom } from '@/domain/types';

export type TabParamList = {
  Classes: undefined;
  Tools: undefined;
  AllClassrooms: undefined;
  Settings: undefined;
};

type ClassroomParams = { classId: string };
type StudentParams = ClassroomParams & { studentId: string };
/** `fullScreen` also hides the sidebar. */
type ToolParams = { classId?: string; fullScreen?: boolean } | undefined;

/** Routes whose screen receives the class that `classId` names. */
export type ClassroomParamList = {
  Board: ClassroomParams & { filter?: string };
  AddStudents: ClassroomParams;
  Students: ClassroomParams;
  StudentEditor: StudentParams;
  Groups: ClassroomParams;
  Behaviours: ClassroomParams;
  Rewards: ClassroomParams & { studentId?: string };
  ClassSettings: ClassroomParams;
  ClassTools: ClassroomParams;
  Stats: ClassroomParams & { range?: string };
  StudentReport: StudentParams & { range?: string };
  BoardPrint: ClassroomParams;
  Present: ClassroomParams & { layout?: string; sort?: string };
  LiveDisplay: ClassroomParams;
};

export type RootParamList = ClassroomParamList & {
  SignIn: { email?: string } | undefined;
  SignUp: undefined;
  ForgotPassword: { email?: string } | undefined;
  ResetPassword: { email?: string; code?: string } | undefined;
  Privacy: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  NewClass: undefined;
  Invitation: { code?: string } | undefined;
  Paywall: undefined;
  Timer: ToolParams;
  Stopwatch: ToolParams;
  NoiseMeter: ToolParams;
  NamePicker: ToolParams;
  GroupMaker: ToolParams;
  Directions: ToolParams;
  RewardPicker: ToolParams;
  GamePicker: ToolParams;
  Profile: undefined;
  ChangePassword: undefined;
  Coteachers: { classId?: string } | undefined;
  TimeZone: undefined;
  Appearance: undefined;
  DeletedClasses: undefined;
  DeleteAccount: undefined;
};

export type ScreenProps<Name extends keyof RootParamList> = NativeStackScreenProps<RootParamList, Name>;

export type ClassroomScreenProps<Name extends keyof ClassroomParamList> = ScreenProps<Name> & { classroom: Classroom };

declare global {
  // React Navigation reads the app's routes from this interface.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends AppParamList {}
  }
}

type AppParamList = RootParamList;
