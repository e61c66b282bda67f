import { type ReactElement, useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import Animated, { FadeInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { radius, shadows, sizes, spacing } from "@/constants/theme";
import { dismissToast, useToast } from "@/context/toast-store";
import { createStyles } from "@/hooks/theme/styles";

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;
/** Clears a tab bar or a screen's footer. */
const BOTTOM_OFFSET = 88;

const ICONS = {
  success: "circle-check",
  info: "circle-info",
  danger: "circle-exclamation",
};

/** Shows the toast that `showToast` sets. Mount it once, above the sheets' provider. */
function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useToast();

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(
      dismissToast,
      toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS
    );
    return () => clearTimeout(timeout);
  }, [toast]);

  if (!toast) {
    return null;
  }
  const { message, tone = "success", action } = toast;

  function runAction(): void {
    dismissToast();
    action?.onPress();
  }

  return (
    <View
      style={[
        styles.container,
        styles.passThrough,
        { bottom: insets.bottom + BOTTOM_OFFSET },
      ]}
    >
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        style={styles.passThrough}
      >
        <Animated.View entering={FadeInDown} style={styles.passThrough}>
          <View style={[styles.toast, styles.passThrough]}>
            <View accessible role="status" style={styles.content}>
              <Icon name={ICONS[tone]} color="accentInverse" />
              <AppText
                variant="label"
                weight="medium"
                color="background"
                style={styles.message}
              >
                {message}
              </AppText>
            </View>
            {action && (
              <SpringPressable onPress={runAction} style={styles.action}>
                <AppText
                  variant="label"
                  weight="semibold"
                  color="accentInverse"
                >
                  {action.label}
                </AppText>
              </SpringPressable>
            )}
          </View>
        </Animated.View>
      </KeyboardStickyView>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: {
    position: "absolute",
    start: spacing.gutter,
    end: spacing.gutter,
  },
  passThrough: { pointerEvents: "box-none" },
  toast: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radius.card,
    backgroundColor: colors.text,
    boxShadow: shadows.floating,
  },
  content: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
    pointerEvents: "none",
  },
  message: { flex: 1 },
  action: {
    justifyContent: "center",
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
  },
}));

export { ToastHost };
