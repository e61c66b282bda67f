import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useHasOpenSheet } from "@/context/sheet-store";

/** Renders sheets above `children`, which screen readers skip while a sheet is open. */
function SheetProvider({ children }: { children: ReactNode }): ReactElement {
  const hasOpenSheet = useHasOpenSheet();

  return (
    <BottomSheetModalProvider>
      <View
        // Otherwise the props below would create this view natively and reparent the navigator.
        collapsable={false}
        accessibilityElementsHidden={hasOpenSheet}
        importantForAccessibility={
          hasOpenSheet ? "no-hide-descendants" : "auto"
        }
        style={styles.screens}
      >
        {children}
      </View>
    </BottomSheetModalProvider>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 } });

export { SheetProvider };
