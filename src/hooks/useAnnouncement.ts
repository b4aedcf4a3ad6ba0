import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks a message on a phone. In a browser, `role="alert"` on the message does that. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
