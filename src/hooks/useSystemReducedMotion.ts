import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** The operating system's setting. Reanimated's hook alone reports only its value at launch. */
export function useSystemReducedMotion(): boolean {
  const [isEnabled, setIsEnabled] = useState(useReducedMotion());

  useEffect(() => {
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsEnabled);
    return () => subscription.remove();
  }, []);

  return isEnabled;
}
