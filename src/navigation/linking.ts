import type { LinkingOptions, PathConfig } from '@react-navigation/native';
import { createURL } from 'expo-linking';

import type { RootParamList } from './routes';

function buildToolPath(name: string): PathConfig<object> {
  return { path: `tools/${name}`, parse: { fullScreen: (value: string) => value === 'true' } };
}

/** Each screen's address on the web, and after `tallywood://` on a phone. */
export const LINKING: LinkingOptions<RootParamList> = {
  // The system delivers an https link only for the host that the app claimed when it was built.
  prefixes: [createURL('/'), 'https://*'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      SignIn: 'sign-in',
      SignUp: 'sign-up',
      ForgotPassword: 'forgot-password',
      ResetPassword: 'reset-password',
      Privacy: 'privacy',
      Tabs: { screens: { Classes: 'classes', Tools: 'tools', AllClassrooms: 'all-classrooms', Settings: 'settings' } },
      NewClass: 'classes/new',
      Invitation: 'invite/:code?',
      Paywall: 'plans',
      Board: 'classes/:classId',
      AddStudents: 'classes/:classId/add-students',
      Students: 'classes/:classId/students',
      StudentEditor: 'classes/:classId/students/:studentId',
      Groups: 'classes/:classId/groups',
      Behaviours: 'classes/:classId/behaviours',
      Rewards: 'classes/:classId/rewards',
      ClassSettings: 'classes/:classId/settings',
      ClassTools: 'classes/:classId/tools',
      Stats: 'classes/:classId/stats',
      StudentReport: 'classes/:classId/reports/:studentId',
      BoardPrint: 'classes/:classId/print',
      Present: 'classes/:classId/present',
      LiveDisplay: 'classes/:classId/live-display',
      Timer: buildToolPath('timer'),
      Stopwatch: buildToolPath('stopwatch'),
      NoiseMeter: buildToolPath('noise-meter'),
      NamePicker: buildToolPath('name-picker'),
      GroupMaker: buildToolPath('group-maker'),
      Directions: buildToolPath('directions'),
      RewardPicker: buildToolPath('reward-picker'),
      GamePicker: buildToolPath('game-picker'),
      Profile: 'settings/profile',
      ChangePassword: 'settings/password',
      Coteachers: 'settings/co-teachers',
      TimeZone: 'settings/time-zone',
      Appearance: 'settings/appearance',
      DeletedClasses: 'settings/deleted-classes',
      DeleteAccount: 'settings/delete-account',
    },
  },
};
