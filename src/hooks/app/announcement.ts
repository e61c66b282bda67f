import { useEffect, useRef } from "react";
import { AccessibilityInfo, Platform } from "react-native";

/** Android reads a view with `aria-live` by itself, but iOS ignores that prop. */
function announceOnIos(message: string): void {
  if (Platform.OS === "ios")
    AccessibilityInfo.announceForAccessibilityWithOptions(message, {
      queue: true,
    });
}

/** Has VoiceOver read `message` on mount and after each change. Null is not read. */
function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message !== null) announceOnIos(message);
  }, [message]);
}

/** Has VoiceOver read `message` after each change, but not on mount. */
function useChangeAnnouncement(message: string): void {
  const previousMessageRef = useRef(message);

  useEffect(() => {
    if (message !== previousMessageRef.current) announceOnIos(message);
    previousMessageRef.current = message;
  }, [message]);
}

export { useAnnouncement, useChangeAnnouncement };
