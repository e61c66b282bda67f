import type { BottomSheetBackgroundProps } from "@gorhom/bottom-sheet";
import type { ReactElement } from "react";
import { View } from "react-native";

import { radius, spacing } from "@/constants/theme";
import { createStyles } from "@/hooks/theme/styles";

/** Replaces the library's background and handle, whose accessibility labels are English only. */
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={[style, styles.background]}>
      <View style={styles.handle} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  background: {
    alignItems: "center",
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
    pointerEvents: "none",
  },
  handle: {
    width: 40,
    height: 5,
    marginTop: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
    opacity: 0.4,
  },
}));

export { SheetBackground };
