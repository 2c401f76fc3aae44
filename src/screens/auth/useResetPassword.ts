import { useNavigation } from '@react-navigation/native';

import { resetPassword, type LoginRequest } from '@/api/account';
import { rethrowUnlessRequestError } from '@/api/errors';
import { useShowToast } from '@/context/ToastContext';
import { useApiClient } from '@/hooks/useApiClient';
import { useSignIn } from '@/hooks/useSignIn';
import { useTeacherState } from '@/hooks/useTeacherState';

/** Returns a function that saves a new password, signs in with it and leaves the screen. */
export function useResetPassword(): (request: LoginRequest & { code: string }) => Promise<void> {
  const apiClient = useApiClient();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const signIn = useSignIn();
  const currentEmail = useTeacherState((state) => state.data.teacher.email);

  return async ({ email, code, password }) => {
    await resetPassword(apiClient, { email, code, password });
    showToast('Password changed');

    // The code is spent, so a failed sign-in must not lead back to this form.
    if (!currentEmail) {
      await signIn({ email, password }).catch((error: unknown) => {
        rethrowUnlessRequestError(error);
        navigation.navigate('SignIn', { email }, { pop: true });
      });
      return;
    }
    // Another teacher's link never replaces the session on this device.
    if (currentEmail.toLowerCase() === email.toLowerCase()) {
      await signIn({ email, password }).catch(rethrowUnlessRequestError);
    }
    navigation.goBack();
  };
}
