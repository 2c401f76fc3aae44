import { useNavigation } from '@react-navigation/native';

import { resetPassword, type LoginRequest } from '@/api/account';
import { rethrowUnlessRequestError } from '@/api/errors';
import { useShowToast } from '@/context/ToastContext';
import { useApiClient } from '@/hooks/useApiClient';
import { useSignIn } from '@/hooks/useSignIn';
import { useTeacherState } from '@/hooks/useTeacherState';
import type { ScreenProps } from '@/navigation/routes';

/** Returns a function that saves a new password, signs in with it and leaves the screen. */
export function useResetPassword(): (request: LoginRequest & { code: string }) => Promise<void> {
  const apiClient = useApiClient();
  const navigation = useNavigation<ScreenProps<'ResetPassword'>['navigation']>();
  const showToast = useShowToast();
  const signIn = useSignIn();
  const currentEmail = useTeacherState((state) => state.data.teacher.email);

  return async ({ email, code, password }) => {
    await resetPassword(apiClient, { email, code, password });
    showToast('Password changed');

    // The code is spent, so after a failed sign-in the usual password prompt takes over.
    const signInWithNewPassword = (): Promise<void> => signIn({ email, password }).catch(rethrowUnlessRequestError);

    if (currentEmail) {
      // Another teacher's link never replaces the session on this device.
      if (currentEmail.toLowerCase() === email.toLowerCase()) await signInWithNewPassword();
      navigation.goBack();
    } else {
      // A link that was waiting for sign-in is restored only from a stack without this screen.
      navigation.popTo('SignIn', { email });
      await signInWithNewPassword();
    }
  };
}
