import type { NavigationState } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { useSession } from '@/hooks/useSession';
import { ExpiredSessionDialog } from '@/screens/auth/ExpiredSessionDialog';
import { InvitationNotice } from '@/screens/coteaching/InvitationNotice';
import { RejectionNotice } from '@/screens/status/RejectionNotice';
import { TimerPill } from '@/screens/tools/timer/TimerPill';

import { getActiveLocation } from './activeLocation';
import { Sidebar } from './Sidebar';

/** What surrounds every screen: the sidebar, and the overlays that outlive a screen. */
export function NavigatorFrame({ state, children }: PropsWithChildren<{ state: NavigationState }>): ReactNode {
  const { status } = useSession();
  const isWideLayout = useIsWideLayout();
  const isSignedIn = status !== 'signedOut';
  const location = getActiveLocation(state);
  const hasTeacherOverlays = isSignedIn && !location.isFullScreen;

  return (
    <View style={styles.row}>
      {hasTeacherOverlays && isWideLayout && <Sidebar location={location} />}
      <View role="main" style={styles.main}>
        {children}
        {isSignedIn && <TimerPill />}
        {hasTeacherOverlays && <InvitationNotice />}
        {hasTeacherOverlays && <RejectionNotice />}
        {hasTeacherOverlays && status === 'expired' && <ExpiredSessionDialog />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  main: { flex: 1 },
});
