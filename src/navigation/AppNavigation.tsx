import { NavigationContainer } from '@react-navigation/native';
import { hideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { useDesignTokens } from '@/context/AppearanceContext';
import { useSession } from '@/hooks/useSession';
import { buildNavigationTheme } from '@/theme/libraryThemes';

import { LINKING } from './linking';
import { RootNavigator } from './RootNavigator';

export function AppNavigation(): ReactNode {
  const tokens = useDesignTokens();
  const { status } = useSession();
  if (status === 'loading') return null;

  return (
    <NavigationContainer
      linking={LINKING}
      theme={buildNavigationTheme(tokens)}
      documentTitle={{ formatter: (options) => (options?.title ? `${options.title} · Tallywood` : 'Tallywood') }}
      onReady={() => void hideAsync()}
    >
      <RootNavigator />
    </NavigationContainer>
  );
}
