import { useColorScheme } from "react-native";

import { type Colors, darkColors, lightColors } from "@/constants/theme";

function useColors(): Colors {
  return useColorScheme() === "dark" ? darkColors : lightColors;
}

export { useColors };
