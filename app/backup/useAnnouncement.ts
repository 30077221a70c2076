import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Tells a screen reader about content that replaced the control that had its focus. */
export function useAnnouncement(message: string): void {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
