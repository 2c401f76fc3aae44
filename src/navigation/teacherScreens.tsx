import { DeletedClassesScreen } from '@/screens/classes/DeletedClassesScreen';
import { NewClassScreen } from '@/screens/classes/NewClassScreen';
import { CoteachersScreen } from '@/screens/coteaching/CoteachersScreen';
import { AppearanceScreen } from '@/screens/settings/AppearanceScreen';
import { ChangePasswordScreen } from '@/screens/settings/ChangePasswordScreen';
import { DeleteAccountScreen } from '@/screens/settings/DeleteAccountScreen';
import { ProfileScreen } from '@/screens/settings/ProfileScreen';
import { TimeZoneScreen } from '@/screens/settings/TimeZoneScreen';
import { PaywallScreen } from '@/screens/subscription/PaywallScreen';
import { DirectionsScreen } from '@/screens/tools/directions/DirectionsScreen';
import { GroupMakerScreen } from '@/screens/tools/groupMaker/GroupMakerScreen';
import { NamePickerScreen } from '@/screens/tools/namePicker/NamePickerScreen';
import { NoiseMeterScreen } from '@/screens/tools/noiseMeter/NoiseMeterScreen';
import { StopwatchScreen } from '@/screens/tools/stopwatch/StopwatchScreen';
import { TimerScreen } from '@/screens/tools/timer/TimerScreen';
import { GamePickerScreen } from '@/screens/tools/wheel/GamePickerScreen';
import { RewardPickerScreen } from '@/screens/tools/wheel/RewardPickerScreen';

import { Stack } from './stack';

/** `getComponent` postpones the evaluation of a screen's modules until it opens. */
export const TEACHER_SCREENS = (
  <>
    <Stack.Screen name="NewClass" getComponent={() => NewClassScreen} options={{ title: 'New class' }} />
    <Stack.Screen name="Paywall" getComponent={() => PaywallScreen} options={{ title: 'Plans' }} />
    <Stack.Screen name="Timer" getComponent={() => TimerScreen} options={{ title: 'Timer' }} />
    <Stack.Screen name="Stopwatch" getComponent={() => StopwatchScreen} options={{ title: 'Stopwatch' }} />
    <Stack.Screen name="NoiseMeter" getComponent={() => NoiseMeterScreen} options={{ title: 'Noise meter' }} />
    <Stack.Screen name="NamePicker" getComponent={() => NamePickerScreen} options={{ title: 'Name picker' }} />
    <Stack.Screen name="GroupMaker" getComponent={() => GroupMakerScreen} options={{ title: 'Group maker' }} />
    <Stack.Screen name="Directions" getComponent={() => DirectionsScreen} options={{ title: 'Directions' }} />
    <Stack.Screen name="RewardPicker" getComponent={() => RewardPickerScreen} options={{ title: 'Reward picker' }} />
    <Stack.Screen name="GamePicker" getComponent={() => GamePickerScreen} options={{ title: 'Game picker' }} />
    <Stack.Screen name="Profile" getComponent={() => ProfileScreen} options={{ title: 'Profile' }} />
    <Stack.Screen
      name="ChangePassword"
      getComponent={() => ChangePasswordScreen}
      options={{ title: 'Change password' }}
    />
    <Stack.Screen name="Coteachers" getComponent={() => CoteachersScreen} options={{ title: 'Co-teachers' }} />
    <Stack.Screen name="TimeZone" getComponent={() => TimeZoneScreen} options={{ title: 'Time zone' }} />
    <Stack.Screen name="Appearance" getComponent={() => AppearanceScreen} options={{ title: 'Appearance' }} />
    <Stack.Screen
      name="DeletedClasses"
      getComponent={() => DeletedClassesScreen}
      options={{ title: 'Deleted classes' }}
    />
    <Stack.Screen name="DeleteAccount" getComponent={() => DeleteAccountScreen} options={{ title: 'Delete account' }} />
  </>
);
