import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { AuthLayout } from '@/components/account/AuthLayout';
import { Brand } from '@/components/account/Brand';
import { FormPicture } from '@/components/account/FormPicture';
import { Button } from '@/components/common/Button';
import { TRIAL_LENGTH_DAYS } from '@/domain/subscription';

/** What an invitation link shows to a visitor who is signed out. */
export function InvitationWelcome(): ReactNode {
  const navigation = useNavigation();

  return (
    <AuthLayout
      title="You’re invited"
      message={`Sign in or create an account to co-teach a colleague’s class. Each teacher has their own subscription, and the first ${TRIAL_LENGTH_DAYS} days are free.`}
      header={null}
      picture={
        <>
          <Brand />
          <FormPicture name="invitation" />
        </>
      }
      action={<Button label="Create an account" onPress={() => navigation.navigate('SignUp')} />}
      secondaryAction={<Button label="Sign in" variant="tonal" onPress={() => navigation.navigate('SignIn')} />}
    />
  );
}
