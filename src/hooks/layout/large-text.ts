import { useWindowDimensions } from "react-native";

import { maxFontScales } from "@/constants/theme";

/** Whether the system's text size is so large that side-by-side content must stack. */
function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > maxFontScales.compact;
}

export { useIsLargeText };
