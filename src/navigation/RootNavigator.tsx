import type { ReactNode } from 'react';

import { useDesignTokens } from '@/context/AppearanceContext';
import { useSession } from '@/hooks/useSession';
import { ForgotPasswordScreen } from '@/screens/auth/ForgotPasswordScreen';
import { ResetPasswordScreen } from '@/screens/auth/ResetPasswordScreen';
import { SignInScreen } from '@/screens/auth/SignInScreen';
import { SignUpScreen } from '@/screens/auth/SignUpScreen';
import { InvitationScreen } from '@/screens/coteaching/InvitationScreen';
import { PrivacyScreen } from '@/screens/settings/PrivacyScreen';

import { CLASSROOM_SCREENS } from './classroomScreens';
import { NavigatorFrame } from './NavigatorFrame';
import { Stack } from './stack';
import { TabNavigator } from './TabNavigator';
import { TEACHER_SCREENS } from './teacherScreens';

export function RootNavigator(): ReactNode {
  const { reducedMotion } = useDesignTokens();
  const isSignedOut = useSession().status === 'signedOut';

  return (
    <Stack.Navigator
      // Opens a link, such as a bookmarked class, after the sign-in that interrupted it.
      UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
      screenOptions={{
        headerShown: false,
        // From iOS 26, a swipe anywhere would otherwise go back, also from a slider or a hurried tap on a tile.
        fullScreenGestureEnabled: false,
        animation: reducedMotion ? 'none' : 'default',
      }}
      layout={({ state, children }) => <NavigatorFrame state={state}>{children}</NavigatorFrame>}
    >
      {isSignedOut ? (
        <>
          <Stack.Screen name="SignIn" getComponent={() => SignInScreen} options={{ title: 'Sign in' }} />
          <Stack.Screen name="SignUp" getComponent={() => SignUpScreen} options={{ title: 'Sign up' }} />
          <Stack.Screen
            name="ForgotPassword"
            getComponent={() => ForgotPasswordScreen}
            options={{ title: 'Forgotten password' }}
          />
        </>
      ) : (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          {CLASSROOM_SCREENS}
          {TEACHER_SCREENS}
        </>
      )}
      {/* Registered in both states, so that it stays in the stack through sign-in, sign-up and a password reset. */}
      <Stack.Screen name="Invitation" getComponent={() => InvitationScreen} options={{ title: 'Join a class' }} />
      <Stack.Group navigationKey={isSignedOut ? 'signedOut' : 'signedIn'}>
        <Stack.Screen
          name="ResetPassword"
          getComponent={() => ResetPasswordScreen}
          options={{ title: 'Reset password' }}
        />
        <Stack.Screen name="Privacy" getComponent={() => PrivacyScreen} options={{ title: 'Privacy' }} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
