import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { Dialog as PaperDialog } from 'react-native-paper';

import { useDesignTokens } from '@/context/AppearanceContext';
import { useModalContentRef } from '@/hooks/useModalContentRef';
import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';

import { AppText } from './AppText';
import { ModalLayer } from './ModalLayer';

export interface DialogProps extends PropsWithChildren {
  title: string;
  message?: string;
  /** Buttons, stacked with the main one first. */
  actions: ReactNode;
  /** Without it, only an action closes the dialog. */
  onClose?: () => void;
}

/** A dialog that is open while it is mounted. */
export function Dialog({ title, message, actions, onClose, children }: DialogProps): ReactNode {
  const { colors } = useDesignTokens();
  const contentRef = useModalContentRef(title);

  return (
    <ModalLayer onRequestClose={() => onClose?.()}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.fill}>
          <PaperDialog
            visible
            dismissable={Boolean(onClose)}
            onDismiss={onClose}
            style={[styles.dialog, { backgroundColor: colors.surface }]}
          >
            <ScrollView keyboardShouldPersistTaps="handled" style={styles.scrollView}>
              <View ref={contentRef} style={styles.content}>
                <AppText role="heading" aria-level={1} variant="title">
                  {title}
                </AppText>
                {message && <AppText color="textSecondary">{message}</AppText>}
                {children}
                <View style={styles.actions}>{actions}</View>
              </View>
            </ScrollView>
          </PaperDialog>
        </View>
      </KeyboardAvoidingView>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  dialog: { alignSelf: 'center', width: '90%', maxWidth: 420, maxHeight: '90%', borderRadius: radius.xl },
  // Cancels the margin that Paper gives a dialog's first child.
  scrollView: { marginTop: 0 },
  content: { gap: spacing.compact, padding: spacing.lg },
  actions: { gap: spacing.sm, marginTop: spacing.sm },
});
