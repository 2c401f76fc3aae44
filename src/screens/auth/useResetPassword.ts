import { useNavigation } from '@react-navigation/native';

import { resetPassword, type LoginRequest } from '@/api/account';
import { rethrowUnlessRequestError } from '@/api/errors';
import { useShowToast } from '@/context/ToastContext';
import { useApiClient } from '@/hooks/useApiClient';
import { useSignIn } from '@/hooks/useSignIn';
import { useTeacherState } from '@/hooks/useTeacherState';
import type { ScreenProps } from '@/navigation/routes';

/** Returns a function that saves a new password, leaves the screen and signs in with it. */
export function useResetPassword(): (request: LoginRequest & { code: string }) => Promise<void> {
  const apiClient = useApiClient();
  const navigation = useNavigation<ScreenProps<'ResetPassword'>['navigation']>();
  const showToast = useShowToast();
  const signIn = useSignIn();
  const currentEmail = useTeacherState((state) => state.data.teacher.email);

  return async ({ email, code, password }) => {
    await resetPassword(apiClient, { email, code, password });
    showToast('Password changed');

    // A link that was waiting for sign-in is restored only from a stack without this screen.
    if (currentEmail) navigation.goBack();
    else navigation.popTo('SignIn', { email });

    // Another teacher's link never replaces the session. After a failure, the usual sign-in form takes over.
    if (!currentEmail || currentEmail.toLowerCase() === email.toLowerCase()) {
      await signIn({ email, password }).catch(rethrowUnlessRequestError);
    }
  };
}
