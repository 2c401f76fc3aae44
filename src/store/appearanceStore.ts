import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export type ThemePreference = 'system' | 'light' | 'dark';

/** These belong to the device, not the teacher: they apply to the sign-in screen and survive sign-out. */
export interface AppearancePreferences {
  theme: ThemePreference;
  highContrast: boolean;
  largerText: boolean;
  reducedMotion: boolean;
  reducedStimulation: boolean;
}

const DEFAULT_PREFERENCES: AppearancePreferences = {
  theme: 'system',
  highContrast: false,
  largerText: false,
  reducedMotion: false,
  reducedStimulation: false,
};

export const useAppearanceStore = create<AppearancePreferences>()(
  persist(() => DEFAULT_PREFERENCES, {
    name: 'appearance',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function updateAppearance(changes: Partial<AppearancePreferences>): void {
  useAppearanceStore.setState(changes);
}
