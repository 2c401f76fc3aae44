import { createContext, use, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';

import { useSystemReducedMotion } from '@/hooks/useSystemReducedMotion';
import { useAppearanceStore } from '@/store/appearanceStore';
import { buildDesignTokens, type DesignTokens } from '@/theme/designTokens';

const AppearanceContext = createContext<DesignTokens | null>(null);

/** Renders nothing until the stored preferences are read, so that the wrong theme never flashes. */
export function AppearanceProvider({ children }: PropsWithChildren): ReactNode {
  const [isHydrated, setIsHydrated] = useState(false);
  const preferences = useAppearanceStore();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const systemReducedMotion = useSystemReducedMotion();
  const { fontScale } = useWindowDimensions();

  useEffect(() => {
    void Promise.resolve(useAppearanceStore.persist.rehydrate()).then(() => setIsHydrated(true));
  }, []);

  const tokens = buildDesignTokens({
    ...preferences,
    scheme: preferences.theme === 'system' ? systemScheme : preferences.theme,
    reducedMotion: preferences.reducedMotion || systemReducedMotion,
    fontScale,
  });

  return isHydrated && <AppearanceContext value={tokens}>{children}</AppearanceContext>;
}

/** The tokens that follow the appearance settings. Spacing, radii and shadows are constants in `theme/`. */
export function useDesignTokens(): DesignTokens {
  const tokens = use(AppearanceContext);
  if (!tokens) throw new Error('useDesignTokens requires an AppearanceProvider ancestor');
  return tokens;
}
