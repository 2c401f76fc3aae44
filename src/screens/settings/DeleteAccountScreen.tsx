import { FormikProvider } from 'formik';
import type { ReactNode } from 'react';
import { object } from 'yup';

import { deleteAccount } from '@/api/account';
import { PasswordField } from '@/components/account/PasswordField';
import { SubmitButton } from '@/components/account/SubmitButton';
import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { useShowToast } from '@/context/ToastContext';
import { CURRENT_PASSWORD_SCHEMA } from '@/domain/credentials';
import { isSubscription } from '@/domain/subscription';
import { useApiClient } from '@/hooks/useApiClient';
import { useRequestForm } from '@/hooks/useRequestForm';
import { useSession } from '@/hooks/useSession';
import { useTeacher } from '@/hooks/useTeacher';

import { OwnedClassroomList } from './OwnedClassroomList';

const SCHEMA = object({ password: CURRENT_PASSWORD_SCHEMA });

export function DeleteAccountScreen(): ReactNode {
  const apiClient = useApiClient();
  const showToast = useShowToast();
  const { signOut } = useSession();
  const { entitlement } = useTeacher();
  const form = useRequestForm({
    initialValues: { password: '' },
    schema: SCHEMA,
    errorFields: { wrong_password: 'password' },
    onSubmit: async ({ password }) => {
      await deleteAccount(apiClient, password);
      await signOut();
      showToast('Your account has been deleted');
    },
  });

  return (
    <FormikProvider value={form}>
      <Screen
        width="narrow"
        header={<ScreenHeader title="Delete account" />}
        footer={
          <>
            {/* The return key does not submit: deleting takes a deliberate press of the button. */}
            <PasswordField detail="To confirm it’s you" enterKeyHint="done" />
            <SubmitButton label="Delete my account" variant="danger" />
          </>
        }
      >
        <Banner
          tone="error"
          icon="warning-outline"
          title="This can’t be undone"
          message="Your account and every class you own are erased at once, with their students and points."
        />
        <OwnedClassroomList />
        <AppText color="textSecondary">Points you gave in other teachers’ classes stay, without your name.</AppText>
        {isSubscription(entitlement) && (
          <Banner
            tone="warning"
            icon="card-outline"
            title="Cancel your plan first"
            message="Deleting your account doesn’t stop the payments."
          />
        )}
      </Screen>
    </FormikProvider>
  );
}
