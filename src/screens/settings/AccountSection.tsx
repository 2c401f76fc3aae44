import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { SignOutDialog } from '@/components/account/SignOutDialog';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { Section } from '@/components/common/Section';

export function AccountSection(): ReactNode {
  const navigation = useNavigation();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);

  return (
    <>
      <Section title="Account">
        <ListGroup>
          <ListRow
            icon="lock-closed-outline"
            title="Change password"
            onPress={() => navigation.navigate('ChangePassword')}
          />
          <ListRow icon="shield-checkmark-outline" title="Privacy" onPress={() => navigation.navigate('Privacy')} />
          <ListRow
            icon="log-out-outline"
            title="Sign out"
            trailing={null}
            onPress={() => setIsConfirmingSignOut(true)}
          />
          <ListRow
            destructive
            icon="trash-outline"
            title="Delete account"
            trailing={null}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </ListGroup>
      </Section>
      {isConfirmingSignOut && <SignOutDialog onCancel={() => setIsConfirmingSignOut(false)} />}
    </>
  );
}
