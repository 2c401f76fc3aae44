import { FormikProvider } from 'formik';
import { useRef, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { object } from 'yup';

import { changePassword } from '@/api/account';
import { ForgottenPasswordLink } from '@/components/account/ForgottenPasswordLink';
import { PasswordField } from '@/components/account/PasswordField';
import { SubmitButton } from '@/components/account/SubmitButton';
import { Banner } from '@/components/common/Banner';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { useShowToast } from '@/context/ToastContext';
import { CURRENT_PASSWORD_SCHEMA, NEW_PASSWORD_SCHEMA } from '@/domain/credentials';
import { useApiClient } from '@/hooks/useApiClient';
import { useRequestForm } from '@/hooks/useRequestForm';
import type { ScreenProps } from '@/navigation/routes';

const SCHEMA = object({ currentPassword: CURRENT_PASSWORD_SCHEMA, newPassword: NEW_PASSWORD_SCHEMA });

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>): ReactNode {
  const apiClient = useApiClient();
  const showToast = useShowToast();
  const newPasswordRef = useRef<TextInput>(null);
  const form = useRequestForm({
    initialValues: { currentPassword: '', newPassword: '' },
    schema: SCHEMA,
    errorFields: { wrong_password: 'currentPassword' },
    onSubmit: async (values) => {
      await changePassword(apiClient, values);
      showToast('Password changed');
      navigation.goBack();
    },
  });

  return (
    <FormikProvider value={form}>
      <Screen
        width="narrow"
        header={<ScreenHeader title="Change password" />}
        footer={<SubmitButton label="Save new password" />}
      >
        <PasswordField
          name="currentPassword"
          label="Current password"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => newPasswordRef.current?.focus()}
        />
        <ForgottenPasswordLink onCodeSent={(email) => navigation.replace('ResetPassword', { email })} />
        <PasswordField
          ref={newPasswordRef}
          isNew
          name="newPassword"
          label="New password"
          onSubmitEditing={form.submitForm}
        />
        <Banner
          icon="phone-portrait-outline"
          title="You stay signed in here"
          message="Your other devices will ask for the new password."
        />
      </Screen>
    </FormikProvider>
  );
}
