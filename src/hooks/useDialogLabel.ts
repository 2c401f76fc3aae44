import type { Ref } from 'react';
import type { View } from 'react-native';

/** Only the web needs a name on a modal: VoiceOver and TalkBack read its heading. */
export function useDialogLabel(_label: string): Ref<View> {
  return null;
}
