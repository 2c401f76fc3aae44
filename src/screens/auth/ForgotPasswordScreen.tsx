import { FormikProvider } from 'formik';
import type { ReactNode } from 'react';
import { object } from 'yup';

import { requestResetCode } from '@/api/account';
import { AuthLayout } from '@/components/account/AuthLayout';
import { EmailField } from '@/components/account/EmailField';
import { FormPicture } from '@/components/account/FormPicture';
import { LinkPrompt } from '@/components/account/LinkPrompt';
import { SubmitButton } from '@/components/account/SubmitButton';
import { EMAIL_SCHEMA } from '@/domain/credentials';
import { useApiClient } from '@/hooks/useApiClient';
import { useRequestForm } from '@/hooks/useRequestForm';
import type { ScreenProps } from '@/navigation/routes';

const SCHEMA = object({ email: EMAIL_SCHEMA });

export function ForgotPasswordScreen({ navigation, route }: ScreenProps<'ForgotPassword'>): ReactNode {
  const apiClient = useApiClient();
  const form = useRequestForm({
    initialValues: { email: route.params?.email ?? '' },
    schema: SCHEMA,
    onSubmit: async ({ email }) => {
      await requestResetCode(apiClient, email);
      navigation.navigate('ResetPassword', { email });
    },
  });

  return (
    <FormikProvider value={form}>
      <AuthLayout
        title="Forgotten your password?"
        message="It happens to us all. We’ll email you a code, so that you can choose a new one."
        picture={<FormPicture name="invitation" />}
        action={<SubmitButton label="Email me a code" />}
        secondaryAction={
          <LinkPrompt
            prompt="Already have a code?"
            label="Enter it"
            onPress={() => navigation.navigate('ResetPassword')}
          />
        }
      >
        <EmailField enterKeyHint="send" onSubmitEditing={form.submitForm} />
      </AuthLayout>
    </FormikProvider>
  );
}
