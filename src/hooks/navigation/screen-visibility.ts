import { useIsFocused } from "@react-navigation/native";

import { useIsForeground } from "@/hooks/app/foreground";

/** Whether the user can see the calling screen: it is on top, and the app is in the foreground. */
function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  return useIsForeground() && isFocused;
}

export { useIsScreenVisible };
