import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';

export function MissingClassroomScreen(): ReactNode {
  const navigation = useNavigation();

  return (
    <Screen
      width="narrow"
      footer={
        <Button
          label="Go to my classes"
          onPress={() => navigation.navigate('Tabs', { screen: 'Classes' }, { pop: true })}
        />
      }
    >
      <EmptyState
        illustration="emptyClasses"
        title="This class isn’t here"
        message="It may have been deleted, or it’s no longer shared with you."
      />
    </Screen>
  );
}
