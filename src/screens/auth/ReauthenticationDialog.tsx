import { useNavigation } from '@react-navigation/native';
import { FormikProvider } from 'formik';
import type { ReactNode } from 'react';
import { object } from 'yup';

import { ForgottenPasswordLink } from '@/components/account/ForgottenPasswordLink';
import { PasswordField } from '@/components/account/PasswordField';
import { SubmitButton } from '@/components/account/SubmitButton';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { ButtonRow } from '@/components/common/ButtonRow';
import { Dialog } from '@/components/common/Dialog';
import { CURRENT_PASSWORD_SCHEMA } from '@/domain/credentials';
import { formatCount } from '@/domain/formatCount';
import { useRequestForm } from '@/hooks/useRequestForm';
import { useSignIn } from '@/hooks/useSignIn';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { useTeacher } from '@/hooks/useTeacher';

const SCHEMA = object({ password: CURRENT_PASSWORD_SCHEMA });

interface ReauthenticationDialogProps {
  onPostpone: () => void;
  onSignOut: () => void;
}

export function ReauthenticationDialog({ onPostpone, onSignOut }: ReauthenticationDialogProps): ReactNode {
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
        <ForgottenPasswordLink onCodeSent={() => navigation.navigate('ResetPassword', { email })} />
      </Dialog>
    </FormikProvider>
  );
}
