import { useNavigation } from '@react-navigation/native';
import { FormikProvider } from 'formik';
import type { ReactNode } from 'react';
import { object } from 'yup';

import { acceptInvitation } from '@/api/coteaching';
import { AuthLayout } from '@/components/account/AuthLayout';
import { CodeField } from '@/components/account/CodeField';
import { FormPicture } from '@/components/account/FormPicture';
import { SubmitButton } from '@/components/account/SubmitButton';
import { AppText } from '@/components/common/AppText';
import { useShowToast } from '@/context/ToastContext';
import { CODE_SCHEMA } from '@/domain/credentials';
import { useApiClient } from '@/hooks/useApiClient';
import { useRequestForm } from '@/hooks/useRequestForm';
import { useSynchronize } from '@/hooks/useSynchronize';
import { useTeacher } from '@/hooks/useTeacher';

const SCHEMA = object({ code: CODE_SCHEMA });

/** A code from a link still waits for a press, since it works once and the device may be someone else's. */
export function JoinClassroomForm({ code }: { code: string }): ReactNode {
  const apiClient = useApiClient();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const synchronize = useSynchronize();
  const { email } = useTeacher();
  const form = useRequestForm({
    initialValues: { code },
    schema: SCHEMA,
    errorFields: {
      invitation_not_found: 'code',
      invitation_used: 'code',
      invitation_revoked: 'code',
      invitation_expired: 'code',
      already_member: 'code',
    },
    errorMessages: { already_member: 'You’re already in this class.' },
    onSubmit: async (values) => {
      const classId = await acceptInvitation(apiClient, values.code);
      const isSynced = await synchronize();
      showToast(isSynced ? 'You’ve joined the class' : 'You’ve joined. The class will appear when you’re online.');
      navigation.navigate('Tabs', { screen: 'Classes' }, { pop: true });
      if (isSynced) navigation.navigate('Board', { classId });
    },
  });

  return (
    <FormikProvider value={form}>
      <AuthLayout
        title="Join a class"
        message={code ? 'A colleague has invited you to co-teach.' : 'Enter the code from your invitation email.'}
        picture={<FormPicture name="invitation" />}
        action={<SubmitButton label="Join class" />}
      >
        <CodeField label="Invitation code" enterKeyHint="go" onSubmitEditing={form.submitForm} />
        <AppText variant="caption" color="textSecondary">
          You’re joining as {email}. Each teacher has their own subscription.
        </AppText>
      </AuthLayout>
    </FormikProvider>
  );
}
