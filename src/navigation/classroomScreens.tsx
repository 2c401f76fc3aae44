import { BehavioursScreen } from '@/screens/behaviours/BehavioursScreen';
import { BoardScreen } from '@/screens/board/BoardScreen';
import { BoardPrintScreen } from '@/screens/boardPrint/BoardPrintScreen';
import { ClassSettingsScreen } from '@/screens/classes/ClassSettingsScreen';
import { GroupsScreen } from '@/screens/groups/GroupsScreen';
import { LiveDisplayScreen } from '@/screens/liveDisplay/LiveDisplayScreen';
import { PresentScreen } from '@/screens/present/PresentScreen';
import { RewardsScreen } from '@/screens/rewards/RewardsScreen';
import { StatsScreen } from '@/screens/stats/StatsScreen';
import { StudentReportScreen } from '@/screens/stats/StudentReportScreen';
import { AddStudentsScreen } from '@/screens/students/AddStudentsScreen';
import { StudentEditorScreen } from '@/screens/students/StudentEditorScreen';
import { StudentsScreen } from '@/screens/students/StudentsScreen';
import { ClassToolsScreen } from '@/screens/tools/ClassToolsScreen';

import { Stack } from './stack';
import { withClassroom } from './withClassroom';

export const CLASSROOM_SCREENS = (
  <>
    <Stack.Screen name="Board" component={withClassroom<'Board'>(BoardScreen)} options={{ title: 'Class board' }} />
    <Stack.Screen
      name="AddStudents"
      component={withClassroom<'AddStudents'>(AddStudentsScreen)}
      options={{ title: 'Add students' }}
    />
    <Stack.Screen
      name="Students"
      component={withClassroom<'Students'>(StudentsScreen)}
      options={{ title: 'Students' }}
    />
    <Stack.Screen
      name="StudentEditor"
      component={withClassroom<'StudentEditor'>(StudentEditorScreen)}
      options={{ title: 'Edit student' }}
    />
    <Stack.Screen name="Groups" component={withClassroom<'Groups'>(GroupsScreen)} options={{ title: 'Groups' }} />
    <Stack.Screen
      name="Behaviours"
      component={withClassroom<'Behaviours'>(BehavioursScreen)}
      options={{ title: 'Behaviours' }}
    />
    <Stack.Screen name="Rewards" component={withClassroom<'Rewards'>(RewardsScreen)} options={{ title: 'Rewards' }} />
    <Stack.Screen
      name="ClassSettings"
      component={withClassroom<'ClassSettings'>(ClassSettingsScreen)}
      options={{ title: 'Class settings' }}
    />
    <Stack.Screen
      name="ClassTools"
      component={withClassroom<'ClassTools'>(ClassToolsScreen)}
      options={{ title: 'Tools' }}
    />
    <Stack.Screen name="Stats" component={withClassroom<'Stats'>(StatsScreen)} options={{ title: 'Stats' }} />
    <Stack.Screen
      name="StudentReport"
      component={withClassroom<'StudentReport'>(StudentReportScreen)}
      options={{ title: 'Student report' }}
    />
    <Stack.Screen
      name="BoardPrint"
      component={withClassroom<'BoardPrint'>(BoardPrintScreen)}
      options={{ title: 'Board print' }}
    />
    <Stack.Screen name="Present" component={withClassroom<'Present'>(PresentScreen)} options={{ title: 'Present' }} />
    <Stack.Screen
      name="LiveDisplay"
      component={withClassroom<'LiveDisplay'>(LiveDisplayScreen)}
      options={{ title: 'Live display' }}
    />
  </>
);
