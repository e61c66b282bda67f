import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { radius } from "@/constants/theme";
import { createStyles } from "@/hooks/theme/styles";

/** A rounded 4:3 box as wide as its parent. */
function MediaFrame({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return <View style={styles.frame}>{children}</View>;
}

const useStyles = createStyles((colors) => ({
  frame: {
    width: "100%",
    aspectRatio: 4 / 3,
    overflow: "hidden",
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.mediaBackground,
  },
}));

export { MediaFrame };
