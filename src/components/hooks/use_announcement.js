import {useEffect} from 'react';
import {AccessibilityInfo, Platform} from 'react-native';

/**
 * Makes VoiceOver read each new `message`. TalkBack reads the `aria-live`
 * region that shows it, a prop that iOS ignores.
 */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, {
        queue: true,
      });
    }
  }, [message]);
}
