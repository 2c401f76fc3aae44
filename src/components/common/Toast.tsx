import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { useVoiceOverAnnouncement } from '@/hooks/useVoiceOverAnnouncement';
import { radius } from '@/theme/radius';
import { CONTENT_WIDTHS } from '@/theme/spacing';

import { AppText } from './AppText';

const DURATION_MS = 4000;
/** Clears the tab bar and a screen's footer button. */
const BOTTOM_OFFSET = 80;

/** Shows `message` for a few seconds from mount. Screens call `useShowToast` instead. */
export function Toast({ message }: { message: string }): ReactNode {
  const [isVisible, setIsVisible] = useState(true);
  useVoiceOverAnnouncement(isVisible ? message : undefined);

  return (
    <Snackbar
      visible={isVisible}
      duration={DURATION_MS}
      onDismiss={() => setIsVisible(false)}
      wrapperStyle={styles.wrapper}
      style={styles.snackbar}
    >
      <AppText bold color="onInverseSurface">
        {message}
      </AppText>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: BOTTOM_OFFSET, alignItems: 'center', pointerEvents: 'none' },
  snackbar: { width: '92%', maxWidth: CONTENT_WIDTHS.narrow, borderRadius: radius.md },
});
