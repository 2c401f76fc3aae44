import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';

import { Banner } from '@/components/common/Banner';
import { TopOverlay } from '@/components/common/TopOverlay';
import { useServices } from '@/context/ServicesContext';
import { useSessionContext } from '@/context/SessionContext';

/** The notice covers the header, and the mail remains, so it leaves by itself. */
const NOTICE_DURATION_MS = 10_000;

/** Announces an invitation. The message holds no code, because email addresses are not verified. */
export function InvitationNotice(): ReactNode {
  const navigation = useNavigation();
  const { createPush } = useServices();
  const { serverEventListeners } = useSessionContext();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const push = createPush({ serverEventListeners });
    const removeListener = push.onMessage(() => setIsVisible(true));
    const unregister = push.register();
    return () => {
      removeListener();
      unregister();
    };
  }, [createPush, serverEventListeners]);

  useEffect(() => {
    if (!isVisible) return undefined;
    const timer = setTimeout(() => setIsVisible(false), NOTICE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isVisible]);

  function openInvitation(): void {
    setIsVisible(false);
    navigation.navigate('Invitation');
  }

  if (!isVisible) return null;

  return (
    <TopOverlay>
      <Banner
        icon="mail-unread-outline"
        title="You’re invited to co-teach"
        message="The code is in your email."
        action={{ label: 'Enter code', onPress: openInvitation }}
      />
    </TopOverlay>
  );
}
