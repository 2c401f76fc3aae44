import { FormikProvider } from 'formik';
import { useRef, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { object } from 'yup';

import { AuthLayout } from '@/components/account/AuthLayout';
import { CodeField } from '@/components/account/CodeField';
import { EmailField } from '@/components/account/EmailField';
import { PasswordField } from '@/components/account/PasswordField';
import { SubmitButton } from '@/components/account/SubmitButton';
import { CODE_SCHEMA, EMAIL_SCHEMA, NEW_PASSWORD_SCHEMA } from '@/domain/credentials';
import { useRequestForm } from '@/hooks/useRequestForm';
import type { ScreenProps } from '@/navigation/routes';

import { ResendCodeLink } from './ResendCodeLink';
import { useResetPassword } from './useResetPassword';

const SCHEMA = object({ email: EMAIL_SCHEMA, code: CODE_SCHEMA, password: NEW_PASSWORD_SCHEMA });

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>): ReactNode {
  const { email = '', code = '' } = route.params ?? {};
  // The link in the mail can arrive while this screen is open. The key then restarts the form with its code.
  return <ResetPasswordForm key={code} email={email} code={code} />;
}

function ResetPasswordForm({ email, code }: { email: string; code: string }): ReactNode {
  const resetPassword = useResetPassword();
  const codeRef = useRef<TextInput>(null);
  const passwordRef = useRef<TextInput>(null);
  const form = useRequestForm({
    initialValues: { email, code, password: '' },
    schema: SCHEMA,
    errorFields: { invalid_reset_code: 'code' },
    onSubmit: resetPassword,
  });
  const isWaitingForMail = email !== '' && code === '';

  return (
    <FormikProvider value={form}>
      <AuthLayout
        title={isWaitingForMail ? 'Check your email' : 'Choose a new password'}
        message={
          isWaitingForMail
            ? 'If this address has an account, a code is on its way. It works for 30 minutes.'
            : 'Saving it signs you out on your other devices.'
        }
        action={<SubmitButton label="Save new password" />}
        secondaryAction={<ResendCodeLink />}
      >
        <EmailField enterKeyHint="next" submitBehavior="submit" onSubmitEditing={() => codeRef.current?.focus()} />
        <CodeField
          ref={codeRef}
          label="Code"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => passwordRef.current?.focus()}
        />
        <PasswordField ref={passwordRef} isNew label="New password" onSubmitEditing={form.submitForm} />
      </AuthLayout>
    </FormikProvider>
  );
}
