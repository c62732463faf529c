import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/**
 * Has the screen reader speak `text` each time it changes to a non-empty value. On iOS and Android,
 * `role="alert"` alone announces nothing.
 */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
}
