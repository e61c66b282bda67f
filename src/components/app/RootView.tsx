import { StatusBar } from "expo-status-bar";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from "react-native-safe-area-context";

import { createStyles } from "@/hooks/theme/styles";
import { useDirection } from "@/i18n/language";

/** The native providers, and the direction that mirrors the whole layout in Arabic. */
function RootView({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const direction = useDirection();

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <StatusBar style="auto" />
          <View style={[styles.root, { direction }]}>{children}</View>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const useStyles = createStyles((colors) => ({
  root: { flex: 1, backgroundColor: colors.background },
}));

export { RootView };
