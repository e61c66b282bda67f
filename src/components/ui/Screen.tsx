import type { ReactElement, ReactNode } from "react";
import {
  ScrollView,
  type ScrollViewProps,
  type StyleProp,
  View,
  type ViewStyle,
} from "react-native";
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ConnectionBanner } from "@/components/ui/ConnectionBanner";
import { spacing } from "@/constants/theme";
import { useBottomInset } from "@/hooks/layout/bottom-inset";
import { useMeasuredHeight } from "@/hooks/layout/measured-height";
import { createStyles } from "@/hooks/theme/styles";

type ScreenProps = {
  /**
   * - `static`: fills the screen with no padding, for lists and custom layouts.
   * - `scroll`: scrolls, with the gutter and a gap between children.
   * - `form`: as `scroll`, and keeps the focused input and the footer above the keyboard.
   */
  variant?: "static" | "scroll" | "form";
  header?: ReactNode;
  /** A bar of actions fixed to the bottom. */
  footer?: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** Leaves room under a focused input for its hint or error. */
const FOCUSED_INPUT_MARGIN = 56;

function Screen({
  variant = "static",
  header,
  footer,
  contentStyle,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const [footerHeight, measureFooter] = useMeasuredHeight();
  const contentInset = footer ? 0 : bottomInset;

  const scrollProps: ScrollViewProps = {
    keyboardShouldPersistTaps: "handled",
    contentContainerStyle: [
      styles.scrollContent,
      { paddingBottom: contentInset + spacing.xl },
      contentStyle,
    ],
  };

  return (
    <View
      style={[
        styles.screen,
        {
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <ConnectionBanner />
      {header}
      {variant === "static" && (
        <View
          style={[
            styles.staticContent,
            { marginBottom: contentInset },
            contentStyle,
          ]}
        >
          {children}
        </View>
      )}
      {variant === "scroll" && (
        <ScrollView {...scrollProps}>{children}</ScrollView>
      )}
      {variant === "form" && (
        <KeyboardAwareScrollView
          {...scrollProps}
          bottomOffset={footerHeight + FOCUSED_INPUT_MARGIN}
        >
          {children}
        </KeyboardAwareScrollView>
      )}
      {!!footer && (
        <KeyboardStickyView
          enabled={variant === "form"}
          offset={{ opened: bottomInset }}
        >
          <View style={[styles.footer, { paddingBottom: bottomInset }]}>
            <View onLayout={measureFooter} style={styles.footerContent}>
              {footer}
            </View>
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  staticContent: { flex: 1 },
  scrollContent: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.gutter,
  },
  footer: {
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  footerContent: {
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
}));

export { Screen };
