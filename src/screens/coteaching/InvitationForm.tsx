import { FormikProvider } from 'formik';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { object } from 'yup';

import { createInvitation, type SentInvitation } from '@/api/coteaching';
import { EmailField } from '@/components/account/EmailField';
import { SubmitButton } from '@/components/account/SubmitButton';
import { Card } from '@/components/common/Card';
import { EMAIL_SCHEMA } from '@/domain/credentials';
import { useApiClient } from '@/hooks/useApiClient';
import { useRequestForm } from '@/hooks/useRequestForm';
import { useSynchronize } from '@/hooks/useSynchronize';
import { spacing } from '@/theme/spacing';

const SCHEMA = object({ email: EMAIL_SCHEMA });

interface InvitationFormProps {
  classId: string;
  onSent: (invitation: SentInvitation) => Promise<void>;
}

export function InvitationForm({ classId, onSent }: InvitationFormProps): ReactNode {
  const apiClient = useApiClient();
  const synchronize = useSynchronize();
  const form = useRequestForm({
    initialValues: { email: '' },
    schema: SCHEMA,
    errorFields: { already_invited: 'email', already_member: 'email' },
    onSubmit: async ({ email }, { resetForm }) => {
      // The class, or its new name, may still be in the queue.
      await synchronize();
      await onSent(await createInvitation(apiClient, { classId, email }));
      resetForm();
    },
  });

  return (
    <FormikProvider value={form}>
      <Card style={styles.card}>
        <EmailField
          label="Colleague’s email"
          autoComplete="off"
          enterKeyHint="send"
          onSubmitEditing={form.submitForm}
        />
        <SubmitButton label="Send invitation" icon="paper-plane-outline" />
      </Card>
    </FormikProvider>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.compact },
});
