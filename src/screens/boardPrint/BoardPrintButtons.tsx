import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { ButtonRow } from '@/components/common/ButtonRow';
import { FieldError } from '@/components/common/FieldError';
import { SharePdfButton } from '@/components/reports/SharePdfButton';
import type { DocumentActions } from '@/hooks/useDocumentActions';
import { spacing } from '@/theme/spacing';

interface BoardPrintButtonsProps {
  actions: DocumentActions;
  singleRow: boolean;
  onPresent: () => void;
}

export function BoardPrintButtons({ actions, singleRow, onPresent }: BoardPrintButtonsProps): ReactNode {
  const printProps = { label: 'Print', loading: actions.pendingAction === 'print', onPress: actions.printDocument };

  return (
    <View style={styles.buttons}>
      {actions.errorMessage && <FieldError message={actions.errorMessage} />}
      {singleRow ? (
        <ButtonRow>
          <SharePdfButton actions={actions} />
          <Button grow variant="tonal" label="Present" onPress={onPresent} />
          <Button grow {...printProps} />
        </ButtonRow>
      ) : (
        <>
          <ButtonRow>
            <Button
              grow
              variant="tonal"
              icon={actions.shareIcon}
              label={actions.shareLabel}
              loading={actions.pendingAction === 'share'}
              onPress={actions.sharePdf}
            />
            <Button grow variant="tonal" icon="easel-outline" label="Present" onPress={onPresent} />
          </ButtonRow>
          <Button icon="print-outline" {...printProps} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm },
});
