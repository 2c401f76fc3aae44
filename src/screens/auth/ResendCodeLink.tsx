import { useMutation } from '@tanstack/react-query';
import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';

import { requestResetCode } from '@/api/account';
import { describeError } from '@/api/errorMessages';
import { LinkPrompt } from '@/components/account/LinkPrompt';
import { useShowToast } from '@/context/ToastContext';
import { parseEmail } from '@/domain/credentials';
import { useApiClient } from '@/hooks/useApiClient';

/** Requests another reset code for the enclosing form's `email`. */
export function ResendCodeLink(): ReactNode {
  const apiClient = useApiClient();
  const showToast = useShowToast();
  const { values, setFieldTouched, setStatus, validateForm } = useFormikContext<{ email: string }>();
  const request = useMutation({
    mutationFn: () => requestResetCode(apiClient, parseEmail(values.email)),
    onMutate: () => setStatus(undefined),
    onSuccess: () => showToast('Check your email for a new code'),
    onError: (error) => setStatus(describeError(error)),
  });

  async function resendCode(): Promise<void> {
    const errors = await validateForm();
    if (errors.email) await setFieldTouched('email');
    else request.mutate();
  }

  return <LinkPrompt prompt="No email?" label="Send a new code" loading={request.isPending} onPress={resendCode} />;
}
