import { createContext, use, useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { AppText } from '@/components/common/AppText';
import { useVoiceOverAnnouncement } from '@/hooks/useVoiceOverAnnouncement';
import { radius } from '@/theme/radius';
import { CONTENT_WIDTHS } from '@/theme/spacing';

const TOAST_DURATION_MS = 4000;
/** Clears the tab bar and a screen's footer button. */
const BOTTOM_OFFSET = 80;

type ShowToast = (message: string) => void;

const ToastContext = createContext<ShowToast | null>(null);

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const [toast, setToast] = useState({ key: 0, message: '', isVisible: false });
  useVoiceOverAnnouncement(toast.isVisible ? toast.message : undefined);

  const showToast: ShowToast = (message) => setToast(({ key }) => ({ key: key + 1, message, isVisible: true }));

  return (
    <ToastContext value={showToast}>
      {children}
      {/* Start-up does not load the Snackbar's modules. */}
      {toast.key > 0 && (
        <Snackbar
          key={toast.key}
          visible={toast.isVisible}
          duration={TOAST_DURATION_MS}
          onDismiss={() => setToast((current) => ({ ...current, isVisible: false }))}
          wrapperStyle={styles.wrapper}
          style={styles.snackbar}
        >
          <AppText bold color="onInverseSurface">
            {toast.message}
          </AppText>
        </Snackbar>
      )}
    </ToastContext>
  );
}

/** Confirms an action in passing. A failure that needs an answer belongs beside its control. */
export function useShowToast(): ShowToast {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error('useShowToast requires a ToastProvider ancestor');
  return showToast;
}

const styles = StyleSheet.create({
  wrapper: { bottom: BOTTOM_OFFSET, alignItems: 'center', pointerEvents: 'none' },
  snackbar: { width: '92%', maxWidth: CONTENT_WIDTHS.narrow, borderRadius: radius.md },
});
