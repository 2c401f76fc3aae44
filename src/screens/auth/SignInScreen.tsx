import { FormikProvider } from 'formik';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { object } from 'yup';

import { AuthLayout } from '@/components/account/AuthLayout';
import { EmailField } from '@/components/account/EmailField';
import { LinkPrompt } from '@/components/account/LinkPrompt';
import { PasswordField } from '@/components/account/PasswordField';
import { SubmitButton } from '@/components/account/SubmitButton';
import { Button } from '@/components/common/Button';
import { CURRENT_PASSWORD_SCHEMA, EMAIL_SCHEMA } from '@/domain/credentials';
import { TRIAL_LENGTH_DAYS } from '@/domain/subscription';
import { useRequestForm } from '@/hooks/useRequestForm';
import { useSignIn } from '@/hooks/useSignIn';
import type { ScreenProps } from '@/navigation/routes';
import { spacing } from '@/theme/spacing';

import { WelcomePicture } from './WelcomePicture';

const SCHEMA = object({ email: EMAIL_SCHEMA, password: CURRENT_PASSWORD_SCHEMA });

export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>): ReactNode {
  const signIn = useSignIn();
  const passwordRef = useRef<TextInput>(null);
  const form = useRequestForm({
    initialValues: { email: route.params?.email ?? '', password: '' },
    schema: SCHEMA,
    errorFields: { invalid_credentials: 'password' },
    onSubmit: signIn,
  });

  return (
    <FormikProvider value={form}>
      <AuthLayout
        title="Welcome back"
        header={null}
        picture={<WelcomePicture />}
        action={<SubmitButton label="Sign in" />}
        secondaryAction={
          <LinkPrompt
            prompt="New here?"
            label={`Try it free for ${TRIAL_LENGTH_DAYS} days`}
            onPress={() => navigation.navigate('SignUp')}
          />
        }
      >
        <EmailField enterKeyHint="next" submitBehavior="submit" onSubmitEditing={() => passwordRef.current?.focus()} />
        <PasswordField ref={passwordRef} onSubmitEditing={form.submitForm} />
        <Button
          label="Forgotten password?"
          variant="link"
          onPress={() => navigation.navigate('ForgotPassword', { email: form.values.email || undefined })}
          style={styles.forgottenLink}
        />
      </AuthLayout>
    </FormikProvider>
  );
}

const styles = StyleSheet.create({
  forgottenLink: { alignSelf: 'flex-end', marginVertical: -spacing.compact },
});
