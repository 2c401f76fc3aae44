import { useMutation } from '@tanstack/react-query';
import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { requestResetCode } from '@/api/account';
import { describeError } from '@/api/errorMessages';
import { Button } from '@/components/common/Button';
import { useApiClient } from '@/hooks/useApiClient';
import { useTeacher } from '@/hooks/useTeacher';
import { spacing } from '@/theme/spacing';

/** Mails a reset code to the current teacher. A failure goes to the enclosing form. */
export function ForgottenPasswordLink({ onCodeSent }: { onCodeSent: (email: string) => void }): ReactNode {
  const apiClient = useApiClient();
  const { email } = useTeacher();
  const { setStatus } = useFormikContext();
  const request = useMutation({
    mutationFn: () => requestResetCode(apiClient, email),
    onSuccess: () => onCodeSent(email),
    onError: (error) => setStatus(describeError(error)),
  });

  return (
    <Button
      label="Forgotten password?"
      variant="link"
      loading={request.isPending}
      onPress={() => request.mutate()}
      style={styles.link}
    />
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-end', marginVertical: -spacing.compact },
});
