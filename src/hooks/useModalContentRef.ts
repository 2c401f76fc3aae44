import type { Ref } from 'react';
import type { View } from 'react-native';

/** Only the web needs this: VoiceOver and TalkBack move into a modal and read its heading by themselves. */
export function useModalContentRef(_label: string): Ref<View> {
  return null;
}
