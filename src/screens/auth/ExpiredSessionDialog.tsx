import { useNavigationState } from '@react-navigation/native';
import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState, type ReactNode } from 'react';

import { SignOutDialog } from '@/components/account/SignOutDialog';

import { ReauthenticationDialog } from './ReauthenticationDialog';

const POSTPONE_DURATION_MS = 10 * millisecondsInMinute;

/** Asks for the password again. It can be postponed, so that a lesson goes on while the server is unreachable. */
export function ExpiredSessionDialog(): ReactNode {
  const [step, setStep] = useState<'password' | 'signOut' | 'postponed'>('password');
  const isResettingPassword = useNavigationState((state) => state.routes[state.index]?.name === 'ResetPassword');

  useEffect(() => {
    if (step !== 'postponed') return undefined;
    const timer = setTimeout(() => setStep('password'), POSTPONE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [step]);

  if (isResettingPassword || step === 'postponed') return null;
  if (step === 'signOut') return <SignOutDialog onCancel={() => setStep('password')} />;
  return <ReauthenticationDialog onPostpone={() => setStep('postponed')} onSignOut={() => setStep('signOut')} />;
}
