import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
// A sheet's pan gesture would cancel the scrolling of React Native's own scroll view.
import { ScrollView } from "react-native-gesture-handler";

import { spacing } from "@/constants/theme";

type ChipRowProps = {
  children: ReactNode;
  /** Wraps onto more lines instead of scrolling. */
  isWrapping?: boolean;
};

/** A row of chips for a parent with gutter padding. It scrolls to the screen's edges. */
function ChipRow({ children, isWrapping = false }: ChipRowProps): ReactElement {
  if (isWrapping) {
    return <View style={styles.wrappingRow}>{children}</View>;
  }
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrappingRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.sm,
  },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  scrollContent: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
});

export { ChipRow };
