import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { FormikProvider } from 'formik';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { object } from 'yup';

import { requestResetCode } from '@/api/account';
import { describeError } from '@/api/errorMessages';
import { PasswordField } from '@/components/account/PasswordField';
import { SubmitButton } from '@/components/account/SubmitButton';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { ButtonRow } from '@/components/common/ButtonRow';
import { Dialog } from '@/components/common/Dialog';
import { CURRENT_PASSWORD_SCHEMA } from '@/domain/credentials';
import { formatCount } from '@/domain/formatCount';
import { useApiClient } from '@/hooks/useApiClient';
import { useRequestForm } from '@/hooks/useRequestForm';
import { useSignIn } from '@/hooks/useSignIn';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { useTeacher } from '@/hooks/useTeacher';
import { spacing } from '@/theme/spacing';

const SCHEMA = object({ password: CURRENT_PASSWORD_SCHEMA });

interface ReauthenticationDialogProps {
  onPostpone: () => void;
  onSignOut: () => void;
}

export function ReauthenticationDialog({ onPostpone, onSignOut }: ReauthenticationDialogProps): ReactNode {
  const apiClient = useApiClient();
  const navigation = useNavigation();
  const signIn = useSignIn();
  const { email } = useTeacher();
  const { pendingOperationCount } = useSyncStatus();
  const form = useRequestForm({
    initialValues: { password: '' },
    schema: SCHEMA,
    errorFields: { invalid_credentials: 'password' },
    onSubmit: ({ password }) => signIn({ email, password }),
  });
  const resetRequest = useMutation({
    mutationFn: () => requestResetCode(apiClient, email),
    onSuccess: () => navigation.navigate('ResetPassword', { email }),
    onError: (error) => form.setStatus(describeError(error)),
  });

  return (
    <FormikProvider value={form}>
      <Dialog
        title="Sign in again"
        message={`Enter the password for ${email} to keep syncing.`}
        onClose={onPostpone}
        actions={
          <>
            <SubmitButton label="Sign in" />
            <ButtonRow>
              <Button label="Not now" variant="link" grow onPress={onPostpone} />
              <Button label="Sign out" variant="link" grow onPress={onSignOut} />
            </ButtonRow>
          </>
        }
      >
        {pendingOperationCount > 0 && (
          <Banner
            icon="shield-checkmark-outline"
            title={`${formatCount(pendingOperationCount, 'change')} saved on this device`}
          />
        )}
        <PasswordField onSubmitEditing={form.submitForm} />
        <Button
          label="Forgotten password?"
          variant="link"
          loading={resetRequest.isPending}
          onPress={() => resetRequest.mutate()}
          style={styles.forgottenLink}
        />
      </Dialog>
    </FormikProvider>
  );
}

const styles = StyleSheet.create({
  forgottenLink: { alignSelf: 'flex-end', marginVertical: -spacing.sm },
});
