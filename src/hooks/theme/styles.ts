import { StyleSheet } from "react-native";

import { type Colors, darkColors, lightColors } from "@/constants/theme";
import { useColors } from "@/hooks/theme/colors";

/** Builds one style sheet per theme and returns a hook that selects the current one. */
function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightColors));
  const darkStyles = StyleSheet.create(buildStyles(darkColors));

  return function useStyles(): Styles {
    return useColors() === darkColors ? darkStyles : lightStyles;
  };
}

export { createStyles };
