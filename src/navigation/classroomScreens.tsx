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
    <Stack.Screen
      name="Board"
      getComponent={withClassroom<'Board'>(() => BoardScreen)}
      options={{ title: 'Class board' }}
    />
    <Stack.Screen
      name="AddStudents"
      getComponent={withClassroom<'AddStudents'>(() => AddStudentsScreen)}
      options={{ title: 'Add students' }}
    />
    <Stack.Screen
      name="Students"
      getComponent={withClassroom<'Students'>(() => StudentsScreen)}
      options={{ title: 'Students' }}
    />
    <Stack.Screen
      name="StudentEditor"
      getComponent={withClassroom<'StudentEditor'>(() => StudentEditorScreen)}
      options={{ title: 'Edit student' }}
    />
    <Stack.Screen
      name="Groups"
      getComponent={withClassroom<'Groups'>(() => GroupsScreen)}
      options={{ title: 'Groups' }}
    />
    <Stack.Screen
      name="Behaviours"
      getComponent={withClassroom<'Behaviours'>(() => BehavioursScreen)}
      options={{ title: 'Behaviours' }}
    />
    <Stack.Screen
      name="Rewards"
      getComponent={withClassroom<'Rewards'>(() => RewardsScreen)}
      options={{ title: 'Rewards' }}
    />
    <Stack.Screen
      name="ClassSettings"
      getComponent={withClassroom<'ClassSettings'>(() => ClassSettingsScreen)}
      options={{ title: 'Class settings' }}
    />
    <Stack.Screen
      name="ClassTools"
      getComponent={withClassroom<'ClassTools'>(() => ClassToolsScreen)}
      options={{ title: 'Tools' }}
    />
    <Stack.Screen name="Stats" getComponent={withClassroom<'Stats'>(() => StatsScreen)} options={{ title: 'Stats' }} />
    <Stack.Screen
      name="StudentReport"
      getComponent={withClassroom<'StudentReport'>(() => StudentReportScreen)}
      options={{ title: 'Student report' }}
    />
    <Stack.Screen
      name="BoardPrint"
      getComponent={withClassroom<'BoardPrint'>(() => BoardPrintScreen)}
      options={{ title: 'Board print' }}
    />
    <Stack.Screen
      name="Present"
      getComponent={withClassroom<'Present'>(() => PresentScreen)}
      options={{ title: 'Present' }}
    />
    <Stack.Screen
      name="LiveDisplay"
      getComponent={withClassroom<'LiveDisplay'>(() => LiveDisplayScreen)}
      options={{ title: 'Live display' }}
    />
  </>
);
