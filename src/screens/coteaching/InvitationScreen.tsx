import { useNavigationState } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';

import { useSession } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/routes';

import { InvitationWelcome } from './InvitationWelcome';
import { JoinClassroomForm } from './JoinClassroomForm';

export function InvitationScreen({ navigation, route }: ScreenProps<'Invitation'>): ReactNode {
  const isSignedOut = useSession().status === 'signedOut';
  const isOnlyRoute = useNavigationState((state) => state.routes.length === 1);
  const code = route.params?.code ?? '';

  // Signing in leaves this route alone in the stack. Tabs goes beneath it, so that Back leads into the app.
  useEffect(() => {
    if (!isSignedOut && isOnlyRoute) {
      navigation.reset({
        index: 1,
        routes: [{ name: 'Tabs' }, { name: route.name, key: route.key, params: route.params }],
      });
    }
  }, [isOnlyRoute, isSignedOut, navigation, route]);

  return isSignedOut ? <InvitationWelcome /> : <JoinClassroomForm key={code} code={code} />;
}
