import { AccessibilityInfo } from 'react-native';

export function announceMessage(message: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}
