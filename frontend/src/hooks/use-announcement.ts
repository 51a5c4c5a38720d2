import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Speaks the words of an `aria-live` view on iOS, which has no live regions, when they appear or change. */
export function useAnnouncement(words: string | false | undefined): void {
  useEffect(() => {
    if (words && Platform.OS === 'ios')
      AccessibilityInfo.announceForAccessibilityWithOptions(words, { queue: true });
  }, [words]);
}
