import { FormikProvider } from 'formik';
import { useRef, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { object } from 'yup';

import { createAccount } from '@/api/account';
import { AuthLayout } from '@/components/account/AuthLayout';
import { Brand } from '@/components/account/Brand';
import { DisplayNameField } from '@/components/account/DisplayNameField';
import { EmailField } from '@/components/account/EmailField';
import { LinkPrompt } from '@/components/account/LinkPrompt';
import { PasswordField } from '@/components/account/PasswordField';
import { SubmitButton } from '@/components/account/SubmitButton';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { DISPLAY_NAME_SCHEMA, EMAIL_SCHEMA, NEW_PASSWORD_SCHEMA } from '@/domain/credentials';
import { TRIAL_LENGTH_DAYS } from '@/domain/subscription';
import { useApiClient } from '@/hooks/useApiClient';
import { useHasRoomForPicture } from '@/hooks/useHasRoomForPicture';
import { useRequestForm } from '@/hooks/useRequestForm';
import { useSession } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/routes';
import { getDeviceTimeZone } from '@/services/deviceTimeZone';

const SCHEMA = object({ displayName: DISPLAY_NAME_SCHEMA, email: EMAIL_SCHEMA, password: NEW_PASSWORD_SCHEMA });

export function SignUpScreen({ navigation }: ScreenProps<'SignUp'>): ReactNode {
  const apiClient = useApiClient();
  const { signIn } = useSession();
  const hasRoomForPicture = useHasRoomForPicture();
  const emailRef = useRef<TextInput>(null);
  const passwordRef = useRef<TextInput>(null);
  const form = useRequestForm({
    initialValues: { displayName: '', email: '', password: '' },
    schema: SCHEMA,
    errorFields: { email_taken: 'email' },
    onSubmit: async (values) => signIn(await createAccount(apiClient, { ...values, timeZone: getDeviceTimeZone() })),
  });

  return (
    <FormikProvider value={form}>
      <AuthLayout
        title="Create your account"
        message={`Free for ${TRIAL_LENGTH_DAYS} days. No card needed.`}
        picture={hasRoomForPicture && <Brand />}
        action={<SubmitButton label="Create account" />}
        secondaryAction={
          <LinkPrompt
            prompt="Already have an account?"
            label="Sign in"
            onPress={() => navigation.popTo('SignIn', { email: form.values.email || undefined })}
          />
        }
      >
        <DisplayNameField
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => emailRef.current?.focus()}
        />
        <EmailField
          ref={emailRef}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => passwordRef.current?.focus()}
        />
        <PasswordField ref={passwordRef} isNew onSubmitEditing={form.submitForm} />
        <ListGroup>
          <ListRow
            icon="shield-checkmark-outline"
            title="Privacy"
            subtitle="No ads. Student data is never sold."
            onPress={() => navigation.navigate('Privacy')}
          />
        </ListGroup>
      </AuthLayout>
    </FormikProvider>
  );
}
