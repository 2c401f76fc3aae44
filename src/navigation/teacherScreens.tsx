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

export const TEACHER_SCREENS = (
  <>
    <Stack.Screen name="NewClass" component={NewClassScreen} options={{ title: 'New class' }} />
    <Stack.Screen name="Paywall" component={PaywallScreen} options={{ title: 'Plans' }} />
    <Stack.Screen name="Timer" component={TimerScreen} options={{ title: 'Timer' }} />
    <Stack.Screen name="Stopwatch" component={StopwatchScreen} options={{ title: 'Stopwatch' }} />
    <Stack.Screen name="NoiseMeter" component={NoiseMeterScreen} options={{ title: 'Noise meter' }} />
    <Stack.Screen name="NamePicker" component={NamePickerScreen} options={{ title: 'Name picker' }} />
    <Stack.Screen name="GroupMaker" component={GroupMakerScreen} options={{ title: 'Group maker' }} />
    <Stack.Screen name="Directions" component={DirectionsScreen} options={{ title: 'Directions' }} />
    <Stack.Screen name="RewardPicker" component={RewardPickerScreen} options={{ title: 'Reward picker' }} />
    <Stack.Screen name="GamePicker" component={GamePickerScreen} options={{ title: 'Game picker' }} />
    <Stack.Screen name="Profile" component={ProfileScreen} options={{ title: 'Profile' }} />
    <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} options={{ title: 'Change password' }} />
    <Stack.Screen name="Coteachers" component={CoteachersScreen} options={{ title: 'Co-teachers' }} />
    <Stack.Screen name="TimeZone" component={TimeZoneScreen} options={{ title: 'Time zone' }} />
    <Stack.Screen name="Appearance" component={AppearanceScreen} options={{ title: 'Appearance' }} />
    <Stack.Screen name="DeletedClasses" component={DeletedClassesScreen} options={{ title: 'Deleted classes' }} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} options={{ title: 'Delete account' }} />
  </>
);
