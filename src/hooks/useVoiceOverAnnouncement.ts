import { useEffect } from 'react';
import { Platform } from 'react-native';

import { announceMessage } from '@/services/screenReader';

/** Announces `message` whenever it changes. Use it beside `aria-live`, which only Android and the web support. */
export function useVoiceOverAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (Platform.OS === 'ios' && message) announceMessage(message);
  }, [message]);
}
